import type { RawUsage } from 'src/types/apps';

/** The numbers of Android's UsageEvents.Event. */
export const USAGE_EVENT = {
  resumed: 1,
  paused: 2,
  screenOff: 16,
  stopped: 23,
  shutdown: 26,
  startup: 27,
} as const;

const NUMBERS_PER_EVENT = 3;

type OnSpan = (packageName: string, fromMs: number, toMs: number) => void;

/**
 * Reports the spans in which each package had an activity in the foreground.
 * One package's spans never overlap, however many of its activities were open.
 */
export const forEachForegroundSpan = (
  { activities, events }: Pick<RawUsage, 'activities' | 'events'>,
  nowMs: number,
  onSpan: OnSpan,
): void => {
  const owners = activities.map(name => name.split('/')[0] as string);
  const open = new Set<number>();
  const reportedUntil = new Map<string, number>();
  // A paused screen is stopped later, perhaps after another of its class has resumed.
  const stopsOwed = new Map<number, number>();
  let timeMs = 0;

  const report = (activity: number): void => {
    const owner = owners[activity] as string;
    onSpan(owner, reportedUntil.get(owner) as number, timeMs);
    reportedUntil.set(owner, timeMs);
  };
  const resume = (activity: number): void => {
    const owner = owners[activity] as string;
    let alreadyOpen = false;
    open.forEach(other => (alreadyOpen ||= owners[other] === owner));
    if (!alreadyOpen) reportedUntil.set(owner, timeMs);
    open.add(activity);
    report(activity);
  };
  const close = (activity: number): void => {
    if (open.delete(activity)) report(activity);
  };
  const forgetAll = (): void => {
    open.clear();
    stopsOwed.clear();
  };

  for (let at = 0; at < events.length; at += NUMBERS_PER_EVENT) {
    // A clock that was set back must not count the same minutes twice.
    timeMs = Math.min(Math.max(timeMs, events[at] as number), nowMs);
    const activity = events[at + 2] as number;
    const owed = stopsOwed.get(activity) ?? 0;
    switch (events[at + 1]) {
      case USAGE_EVENT.resumed:
        resume(activity);
        break;
      case USAGE_EVENT.paused:
        stopsOwed.set(activity, owed + 1);
        close(activity);
        break;
      case USAGE_EVENT.stopped:
        if (owed > 0) stopsOwed.set(activity, owed - 1);
        else close(activity);
        break;
      case USAGE_EVENT.screenOff:
      case USAGE_EVENT.shutdown:
        open.forEach(report);
        forgetAll();
        break;
      case USAGE_EVENT.startup:
        // The phone died without a shutdown, so nothing says when these ended.
        forgetAll();
        break;
    }
  }
  timeMs = nowMs;
  open.forEach(report);
};
