import type { Translate } from 'src/i18n';
import type { FactId } from 'src/services/device/facts/fact';
import {
  ramUsage,
  storageUsage,
  usedFraction,
} from 'src/services/device/usage';
import type { DeviceSnapshot, Usage } from 'src/types/device';

export const LIVE_CATEGORIES = ['battery', 'memory', 'storage'] as const;
export type LiveCategory = (typeof LIVE_CATEGORIES)[number];

interface LiveSpec {
  facts: readonly [figure: FactId, context: FactId];
  /** A whole number, so that a change too small to see renders nothing. */
  percentOf(snapshot: DeviceSnapshot): number | null;
  captionOf(context: string, t: Translate): string;
}

const usageSpec = (
  facts: LiveSpec['facts'],
  usageOf: (snapshot: DeviceSnapshot) => Usage | null,
): LiveSpec => ({
  facts,
  percentOf: snapshot => {
    const usage = usageOf(snapshot);
    return usage && Math.round(usedFraction(usage) * 100);
  },
  captionOf: (total, t) => t('device.live.ofTotal', { total }),
});

export const LIVE_STATS: Record<LiveCategory, LiveSpec> = {
  battery: {
    facts: ['battery.level', 'battery.state'],
    percentOf: snapshot => snapshot.batteryPct,
    captionOf: state => state,
  },
  memory: usageSpec(['memory.used', 'memory.total'], ramUsage),
  storage: usageSpec(['storage.used', 'storage.total'], storageUsage),
};
