import type { DeviceSnapshot, Usage } from 'src/types/device';
import { usageOf } from './normalise/values';

export const ramUsage = (snapshot: DeviceSnapshot): Usage | null =>
  usageOf(snapshot.totalRamBytes, snapshot.availRamBytes);

export const storageUsage = (snapshot: DeviceSnapshot): Usage | null =>
  usageOf(snapshot.totalStorageBytes, snapshot.freeStorageBytes);

export const usedFraction = ({ usedBytes, totalBytes }: Usage): number =>
  usedBytes / totalBytes;
