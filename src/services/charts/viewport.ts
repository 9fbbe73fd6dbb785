export interface TimeSpan {
  fromMs: number;
  toMs: number;
}

export const SHORTEST_SPAN_MS = 500;

// These are worklets, because gestures run them on the UI thread.

const placeWithin = (
  whole: TimeSpan,
  fromMs: number,
  lengthMs: number,
): TimeSpan => {
  'worklet';
  const latestMs = whole.toMs - lengthMs;
  if (fromMs >= latestMs) return { fromMs: latestMs, toMs: whole.toMs };
  const startMs = Math.max(whole.fromMs, fromMs);
  return { fromMs: startMs, toMs: startMs + lengthMs };
};

/** The time at `anchor`, from 0 at the left edge to 1 at the right, stays in place. */
export const zoomSpan = (
  span: TimeSpan,
  whole: TimeSpan,
  factor: number,
  anchor: number,
): TimeSpan => {
  'worklet';
  // Two fingers that meet give a factor of zero, and then of infinity or NaN.
  if (!(factor > 0) || !Number.isFinite(factor + anchor)) return span;
  const oldMs = span.toMs - span.fromMs;
  const newMs = Math.max(SHORTEST_SPAN_MS, oldMs / factor);
  if (newMs >= whole.toMs - whole.fromMs) return whole;
  return placeWithin(whole, span.fromMs + (oldMs - newMs) * anchor, newMs);
};

/** Moves later by a fraction of the span's own length. */
export const shiftSpan = (
  span: TimeSpan,
  whole: TimeSpan,
  fraction: number,
): TimeSpan => {
  'worklet';
  const lengthMs = span.toMs - span.fromMs;
  return placeWithin(whole, span.fromMs + lengthMs * fraction, lengthMs);
};
