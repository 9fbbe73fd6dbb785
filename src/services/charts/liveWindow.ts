import { firstFrom, type ChartSamples } from './samples';

export const LIVE_WINDOW_MS = 30_000;

/** Holds 30 s at 50 ms with room to spare. A faster sensor makes it grow. */
const FIRST_CAPACITY = 2048;

export interface LiveWindow {
  /** Takes whole milliseconds that never decrease, and one value per axis. */
  push(tMs: number, values: ArrayLike<number>): void;
  /** The next sample starts a new line. */
  markBreak(): void;
  /**
   * The last 30 s, and the one sample before them from which the line enters.
   * The arrays are views, valid until the next push.
   */
  read(): ChartSamples;
}

/** Reuses its buffers like a ring, but slides when full so that they read as one piece. */
export const createLiveWindow = (axisCount: number): LiveWindow => {
  let times = new Int32Array(FIRST_CAPACITY);
  let axes = Array.from(
    { length: axisCount },
    () => new Float32Array(FIRST_CAPACITY),
  );
  let count = 0;
  let breaks: number[] = [];

  const read = (): ChartSamples => {
    const fromMs = (times[count - 1] ?? 0) - LIVE_WINDOW_MS;
    const start = Math.max(0, firstFrom(times.subarray(0, count), fromMs) - 1);
    return {
      tMs: times.subarray(start, count),
      axes: axes.map(values => values.subarray(start, count)),
      breaks: breaks
        .filter(at => at > start && at < count)
        .map(at => at - start),
    };
  };

  const makeRoom = () => {
    const kept = read();
    const breakIsPending = breaks[breaks.length - 1] === count;
    count = kept.tMs.length;
    breaks = breakIsPending ? [...kept.breaks, count] : kept.breaks;
    if (count > times.length / 2) {
      times = new Int32Array(times.length * 2);
      axes = axes.map(() => new Float32Array(times.length));
    }
    times.set(kept.tMs);
    axes.forEach((values, axis) => values.set(kept.axes[axis]!));
  };

  return {
    read,
    push(tMs, values) {
      if (count === times.length) makeRoom();
      times[count] = tMs;
      for (let axis = 0; axis < axisCount; axis++) {
        axes[axis]![count] = values[axis] ?? NaN;
      }
      count += 1;
    },
    markBreak() {
      if (breaks[breaks.length - 1] !== count) breaks.push(count);
    },
  };
};
