import type { ClockFields, Core, ProcessorFields } from 'src/types/device';
import type { RawFiles } from 'src/types/readings';
import {
  clockPath,
  CPU_FOLDER,
  parseCoreList,
  parseKHz,
} from '../processor/cpuFiles';
import { parseCpuinfo } from '../processor/cpuinfo';
import { distinct, nonEmpty, textOf } from './values';

const ONLINE_PATH = `${CPU_FOLDER}/online`;

const onlyValue = <Value>(
  values: (Value | null | undefined)[],
): Value | null => {
  const [first = null, second] = distinct(values);
  return second === undefined ? first : null;
};

/** A parked core has no files and no cpuinfo entry, so it borrows from the cores that share its clock. */
const borrowing = <Value>(
  files: RawFiles,
  present: number[],
  own: (core: number) => Value | null | undefined,
) => {
  const domains = present.map(
    core => parseCoreList(files[clockPath(core, 'related_cpus')]) ?? [],
  );
  return (core: number): Value | null =>
    own(core) ??
    onlyValue(domains.find(domain => domain.includes(core))?.map(own) ?? []);
};

/** `earlier` keeps what was learnt of cores that have since been parked. */
export const normaliseProcessor = (
  files: RawFiles,
  earlier: Partial<ProcessorFields> = {},
): ProcessorFields => {
  const present =
    parseCoreList(files[`${CPU_FOLDER}/present`]) ??
    parseCoreList(files[`${CPU_FOLDER}/possible`]) ??
    [];
  const cpuinfo = parseCpuinfo(files['/proc/cpuinfo'] ?? '');
  const limit = (name: string) =>
    borrowing(files, present, core => parseKHz(files[clockPath(core, name)]));
  const minKHzOf = limit('cpuinfo_min_freq');
  const maxKHzOf = limit('cpuinfo_max_freq');

  const running = nonEmpty([...cpuinfo.designs.keys()]) ?? present;
  const runningAreAlike =
    present.length === 1 ||
    running.every(
      core =>
        maxKHzOf(core) !== null && maxKHzOf(core) === maxKHzOf(running[0] ?? 0),
    );
  const designOf = borrowing(
    files,
    present,
    core =>
      cpuinfo.designs.get(core) ??
      (runningAreAlike && running.includes(core)
        ? cpuinfo.designOfSomeCore
        : null),
  );

  const coreOf = (index: number): Core => {
    const known = earlier.cores?.find(core => core.index === index);
    const maxKHz = maxKHzOf(index) ?? known?.maxKHz ?? null;
    const minKHz = minKHzOf(index) ?? known?.minKHz ?? null;
    return {
      index,
      design: designOf(index) ?? known?.design ?? null,
      minKHz: minKHz !== null && minKHz > (maxKHz ?? Infinity) ? null : minKHz,
      maxKHz,
    };
  };
  const online = parseCoreList(files[ONLINE_PATH]);
  return {
    cpuCores: present.length || null,
    cores: nonEmpty(present.map(coreOf)),
    describedCores:
      online && distinct([...(earlier.describedCores ?? []), ...online]),
    kernelChipName: cpuinfo.chipName,
    cpuFeatures: cpuinfo.features,
  };
};

export const normaliseClocks = (files: RawFiles): ClockFields => {
  const onlineCores = parseCoreList(files[ONLINE_PATH]);
  // A parked core's file may still hold its last clock.
  const running =
    onlineCores ??
    distinct(
      Object.keys(files).map(path => /\/cpu(\d+)\//.exec(path)?.[1]),
    ).map(Number);
  const clocks = running.flatMap(core => {
    const kHz = parseKHz(files[clockPath(core, 'scaling_cur_freq')]);
    return kHz === null ? [] : [[core, kHz] as const];
  });
  return {
    onlineCores,
    clockKHzByCore: clocks.length > 0 ? Object.fromEntries(clocks) : null,
    governors: nonEmpty(
      distinct(
        distinct(
          running.map(core => files[clockPath(core, 'scaling_governor')]),
        ).map(textOf),
      ),
    ),
  };
};
