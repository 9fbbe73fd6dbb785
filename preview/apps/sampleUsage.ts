import { USAGE_EVENT } from 'src/services/apps/foregroundSpans';
import type { RawApp, RawUsage } from 'src/types/apps';
import { DAY_MS, HOUR_MS, MINUTE_MS } from 'src/utils/format/duration';

const USED_DAILY = 8;
const VISITS_EACH = 9;

/** The first few apps were used over the last two days, and of the others two in three at some time. */
export const sampleUsage = (
  apps: RawApp[],
  startedMs: number,
  eventsFromMs: number,
): RawUsage => {
  const daily = apps.slice(0, USED_DAILY);
  const events: [timeMs: number, type: number, activity: number][] = [];
  daily.forEach((_, activity) => {
    for (let visit = 0; visit < VISITS_EACH; visit++) {
      const endMs =
        startedMs - visit * 5 * HOUR_MS - (activity * 35 + 4) * MINUTE_MS;
      const lengthMs = (3 + ((activity * 7 + visit * 5) % 24)) * MINUTE_MS;
      events.push(
        [endMs - lengthMs, USAGE_EVENT.resumed, activity],
        [endMs, USAGE_EVENT.paused, activity],
        [endMs + 700, USAGE_EVENT.stopped, activity],
      );
    }
  });
  return {
    lastUses: apps.map(({ packageName }, index) => ({
      packageName,
      lastTimeUsed: index % 3 ? startedMs - (2 + (index % 90)) * DAY_MS : 0,
    })),
    activities: daily.map(({ packageName }) => `${packageName}/.MainActivity`),
    events: events
      .filter(([timeMs]) => timeMs >= eventsFromMs)
      .sort(([oneMs], [otherMs]) => oneMs - otherMs)
      .flat(),
  };
};
