import type { DeviceSnapshot } from 'src/types/device';

/** Phones report "8 GB" in decimal, in binary, or as 8,192 decimal megabytes. */
const GIGABYTES = [1e9, 2 ** 30, 1024e6];

/** Android itself needs at least this much. */
const SMALLEST_SYSTEM_BYTES = 2e9;
const SMALL_STORAGE_GB = 32;

export const advertisedRamGB = ({
  advertisedRamBytes,
  totalRamBytes,
}: DeviceSnapshot): number | null => {
  if (advertisedRamBytes === null || advertisedRamBytes < (totalRamBytes ?? 0))
    return null;
  if (totalRamBytes !== null && advertisedRamBytes >= totalRamBytes * 2)
    return null;
  return (
    GIGABYTES.map(unit => advertisedRamBytes / unit).find(size =>
      Number.isInteger(size * 2),
    ) ?? null
  );
};

/** Flash is sold in powers of two, and its real size is within a hair of that. */
const flashSizeGB = (bytes: number): number | null => {
  const size = 2 ** Math.round(Math.log2(bytes / 1e9));
  const readings = size < 1024 ? GIGABYTES : [...GIGABYTES, 1e12 / 1024];
  return size >= 1 &&
    readings.some(unit => Math.abs(bytes / (size * unit) - 1) < 0.01)
    ? size
    : null;
};

export const advertisedStorageGB = ({
  deviceStorageBytes,
  totalStorageBytes,
}: DeviceSnapshot): number | null => {
  if (deviceStorageBytes === null) return null;
  const size = flashSizeGB(deviceStorageBytes);
  if (size === null || totalStorageBytes === null) return size;
  // Some phones double the size. The sign is a data partition that would fit in half of it;
  // on a small phone that is normal, unless Android would fit there too.
  const spareInHalf = deviceStorageBytes / 2 - totalStorageBytes;
  const doubled =
    spareInHalf >= (size <= SMALL_STORAGE_GB ? SMALLEST_SYSTEM_BYTES : 0);
  return doubled || deviceStorageBytes < totalStorageBytes ? null : size;
};

export const systemStorageBytes = (snapshot: DeviceSnapshot): number | null => {
  const { deviceStorageBytes, totalStorageBytes } = snapshot;
  return deviceStorageBytes &&
    totalStorageBytes &&
    advertisedStorageGB(snapshot)
    ? deviceStorageBytes - totalStorageBytes
    : null;
};
