import type { MemoryFields } from 'src/types/device';
import type { RawMemory } from 'src/types/readings';
import { usageOf, within } from './values';

const MEMINFO_LINES = {
  cached: /^Cached:[ \t]*(\d+) kB/m,
  swapTotal: /^SwapTotal:[ \t]*(\d+) kB/m,
  swapFree: /^SwapFree:[ \t]*(\d+) kB/m,
};

export const normaliseMemory = (raw: RawMemory): MemoryFields => {
  // The kernel's "kB" is 1,024 bytes.
  const bytesAt = (line: RegExp) =>
    within(Number(raw.meminfo?.match(line)?.[1]) * 1024, 0);
  const totalRamBytes = within(raw.totalMem, 1);
  return {
    totalRamBytes,
    availRamBytes: within(raw.availMem, 0, totalRamBytes ?? undefined),
    advertisedRamBytes: within(raw.advertisedMem, 1),
    cachedRamBytes: bytesAt(MEMINFO_LINES.cached),
    swap: usageOf(
      bytesAt(MEMINFO_LINES.swapTotal),
      bytesAt(MEMINFO_LINES.swapFree),
    ),
    lowMemoryThresholdBytes: within(raw.threshold, 0),
    lowMemory: raw.lowMemory ?? null,
    lowRamDevice: raw.lowRamDevice ?? null,
    heapLimitBytes: within((raw.memoryClass ?? 0) * 2 ** 20, 1),
  };
};
