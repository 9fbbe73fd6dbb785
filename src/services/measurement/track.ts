import type { Axis } from 'src/types/records';
import type { RawSample } from 'src/types/sensors';
import type { Track } from './runState';

/** Drivers pad the array or cut it short, and send -1 for a heading accuracy that they lack. */
const valuesFor = (axes: Axis[], raw: number[]): number[] =>
  axes.map(({ name }, index) => {
    const value = raw[index] ?? NaN;
    return name === 'heading_accuracy' && value < 0 ? NaN : value;
  });

/** A timestamp that cannot be true gives way to the time of arrival. */
const timeOf = ({ tMs, arrivedMs }: RawSample, openedMs: number): number =>
  Math.round(tMs >= openedMs && tMs <= arrivedMs ? tMs : arrivedMs);

/**
 * The grid point after this event, or null to drop it. The event nearest to
 * each point is kept, so jitter costs a sensor that runs on time nothing.
 */
const nextDueMs = (
  { seenMs, dueMs }: Track,
  tMs: number,
  intervalMs: number,
): number | null => {
  if (dueMs === null || tMs > dueMs + intervalMs / 2) return tMs + intervalMs;
  const gapMs = Math.min(tMs - (seenMs ?? tMs), intervalMs);
  return tMs + gapMs / 2 >= dueMs ? dueMs + intervalMs : null;
};

/** Takes one event. `latest` is a new object when the event was kept. */
export const advanceTrack = (
  track: Track,
  sensorIndex: number,
  raw: RawSample,
  stream: { openedMs: number; intervalMs: number },
): Track => {
  const { sensor, seenMs } = track;
  const tMs = Math.max(timeOf(raw, stream.openedMs), seenMs ?? 0);
  let { dueMs } = track;
  if (sensor.reporting === 'continuous') {
    // An old value still holds for a sensor that reports changes, but not for this kind.
    const isLeftOver = seenMs === null && raw.tMs < stream.openedMs;
    dueMs = isLeftOver ? null : nextDueMs(track, tMs, stream.intervalMs);
    if (dueMs === null) return { ...track, seenMs: tMs };
  }
  const values = valuesFor(sensor.axes, raw.values);
  return { ...track, seenMs: tMs, dueMs, latest: { sensorIndex, tMs, values } };
};
