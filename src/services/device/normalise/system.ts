import type {
  GraphicsFields,
  StatusFields,
  SystemFields,
} from 'src/types/device';
import type { RawGraphics, RawStatus, RawSystem } from 'src/types/readings';
import { DAY_MS } from 'src/utils/format/duration';
import { distinct, named, textOf, within } from './values';

const ENCRYPTION = [
  'unsupported',
  'off',
  'activating',
  'on',
  'defaultKey',
  'perUser',
] as const;
const THERMAL = [
  'none',
  'light',
  'moderate',
  'severe',
  'critical',
  'emergency',
  'shutdown',
] as const;

/** Of several mounts at one place, the last is the one in use. */
const dataFileSystemOf = (mounts: string): string | null =>
  textOf(
    mounts
      .match(/^\S+ \/data \w+ /gm)
      ?.pop()
      ?.split(' ')[2],
  );

export const normaliseSystem = (raw: RawSystem): SystemFields => ({
  kernel: textOf(raw.kernelRelease),
  runtimeVersion: textOf(raw.vmVersion),
  pageSizeBytes: within(raw.pageSize, 1024),
  deviceStorageBytes: within(raw.deviceTotal, 1),
  storageEmulated: raw.emulated ?? null,
  encryption: named(ENCRYPTION, raw.encryptionStatus),
  fileSystem: dataFileSystemOf(raw.mounts ?? ''),
});

export const normaliseGraphics = (raw: RawGraphics): GraphicsFields => {
  const gl = within(raw.glEsVersion, 0x10000);
  const vulkan = within(raw.vulkanVersion, 0x400000);
  const vulkanVersion =
    vulkan === null ? null : `${vulkan >>> 22}.${(vulkan >>> 12) & 0x3ff}`;
  return {
    gpu: textOf(raw.renderer),
    openGlVersion: gl === null ? null : `${gl >>> 16}.${gl & 0xffff}`,
    vulkanVersion: raw.vulkanVersion === 0 ? false : vulkanVersion,
  };
};

export const normaliseStatus = (raw: RawStatus): StatusFields => {
  const uptimeMs = within(raw.elapsedRealtime, 0);
  const awakeMs =
    uptimeMs === null ? null : within(raw.uptimeMillis, 0, uptimeMs);
  return {
    uptimeMs,
    deepSleepMs:
      uptimeMs === null || awakeMs === null ? null : uptimeMs - awakeMs,
    // A dual-SIM phone repeats the version for each slot.
    baseband: textOf(
      distinct((raw.radioVersion ?? '').split(',').map(textOf)).join(', '),
    ),
    // Regional preferences such as the first day of the week follow "-u-".
    languageTag: textOf(raw.languageTag?.split('-u-')[0]),
    timeZoneId: textOf(raw.timeZoneId),
    timeZoneOffsetMs: within(raw.timeZoneOffset, -DAY_MS, DAY_MS),
    thermal: named(THERMAL, raw.thermalStatus),
  };
};
