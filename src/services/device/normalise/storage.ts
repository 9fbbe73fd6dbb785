import type { StorageFields, Volume } from 'src/types/device';
import type { RawStorage, RawVolume } from 'src/types/readings';
import { textOf, usageOf, within } from './values';

const volumeOf = (raw: RawVolume): Volume => {
  const mounted = raw.state === 'mounted' || raw.state === 'mounted_ro';
  return {
    name: textOf(raw.description),
    mounted,
    usage: mounted
      ? usageOf(within(raw.total, 1), within(raw.available, 0))
      : null,
  };
};

export const normaliseStorage = (raw: RawStorage): StorageFields => {
  const totalStorageBytes = within(raw.dataTotal, 1);
  return {
    totalStorageBytes,
    freeStorageBytes: within(
      raw.dataAvailable,
      0,
      totalStorageBytes ?? undefined,
    ),
    volumes: raw.volumes?.map(volumeOf) ?? null,
  };
};
