import dayjs from 'dayjs';
import type { BuildFields } from 'src/types/device';
import type { RawBuild } from 'src/types/readings';
import { distinct, nonEmpty, textOf, within } from './values';

// Reproducible builds stamp 1970 or 2009-01-01 in place of a date.
const EARLIEST_BUILD_MS = Date.UTC(2010, 0);
const LATEST_BUILD_MS = Date.UTC(2100, 0);

const calendarDayOf = (raw: RawBuild['SECURITY_PATCH']): string | null => {
  const day = textOf(raw);
  // A day such as 02-30 rolls over when parsed, so it does not survive the round trip.
  return day &&
    /^20\d\d-\d\d-\d\d$/.test(day) &&
    dayjs(day).format('YYYY-MM-DD') === day
    ? day
    : null;
};

const abisOf = (raw: RawBuild['SUPPORTED_ABIS']): string[] | null =>
  raw ? distinct(raw.map(textOf)) : null;

export const normaliseBuild = (raw: RawBuild): BuildFields => {
  const cpuAbis = nonEmpty(abisOf(raw.SUPPORTED_ABIS) ?? []);
  const abis32 =
    abisOf(raw.SUPPORTED_32_BIT_ABIS) ??
    cpuAbis?.filter(abi => !abi.includes('64'));
  return {
    manufacturer: textOf(raw.MANUFACTURER),
    brand: textOf(raw.BRAND),
    model: textOf(raw.MODEL),
    board: textOf(raw.BOARD),
    deviceCodename: textOf(raw.DEVICE),
    hardware: textOf(raw.HARDWARE),
    sku: textOf(distinct([textOf(raw.SKU), textOf(raw.ODM_SKU)]).join(', ')),
    socManufacturer: textOf(raw.SOC_MANUFACTURER),
    socModel: textOf(raw.SOC_MODEL),
    cpuAbis,
    runs32Bit: cpuAbis && abis32 ? abis32.length > 0 : null,
    osVersion: textOf(raw.RELEASE),
    apiLevel: within(raw.SDK_INT, 1),
    buildId: textOf(raw.ID),
    securityPatch: calendarDayOf(raw.SECURITY_PATCH),
    buildNumber: textOf(raw.DISPLAY),
    incremental: textOf(raw.INCREMENTAL),
    fingerprint: textOf(raw.FINGERPRINT),
    builtAt: within(raw.TIME, EARLIEST_BUILD_MS, LATEST_BUILD_MS),
    buildType: textOf(raw.TYPE),
    buildTags: textOf(raw.TAGS),
    osCodename: textOf(raw.CODENAME),
    bootloader: textOf(raw.BOOTLOADER),
    performanceClass: within(raw.MEDIA_PERFORMANCE_CLASS, 0),
  };
};
