import type { DeviceSnapshot } from 'src/types/device';

const capitalised = (name: string): string =>
  name.replace(/^[a-z]/, letter => letter.toUpperCase());

/** Joins a maker and a model without saying the maker twice. */
export const withMaker = (maker: string | null, model: string): string =>
  maker && !model.toLowerCase().includes(maker.toLowerCase())
    ? `${capitalised(maker)} ${model}`
    : model;

/** Drops the company name and boilerplate that kernels wrap around a chip's number. */
export const shortChipName = (name: string): string =>
  name
    .replace(
      /^Qualcomm Technologies, Inc\.? |\((R|TM|Flattened Device Tree)\)| CPU\b| @ .*/g,
      '',
    )
    .trim() || name;

export const phoneNameOf = ({
  manufacturer,
  model,
}: DeviceSnapshot): string | null =>
  model ? withMaker(manufacturer, model) : manufacturer;
