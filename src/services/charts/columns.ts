import { findExtremes, type Pyramid } from './pyramid';
import { firstFrom, type ChartSamples } from './samples';
import type { TimeSpan } from './viewport';

/** Consecutive samples that are drawn in one column of the plot. */
export interface Column {
  start: number;
  end: number;
  followsPause: boolean;
  /** Empty columns lie between this one and the one before. */
  followsSilence: boolean;
}

/** Also takes the sample beyond each edge, so that the line reaches that edge. */
export const splitIntoColumns = (
  { tMs, breaks }: ChartSamples,
  { fromMs, toMs }: TimeSpan,
  columnCount: number,
): Column[] => {
  let start = firstFrom(tMs, fromMs);
  let last = firstFrom(tMs, Math.floor(toMs) + 1, start);
  if (start === last && (start === 0 || last === tMs.length)) return [];
  if (start > 0 && !breaks.includes(start)) start -= 1;
  if (last < tMs.length && !breaks.includes(last)) last += 1;

  const columnMs = (toMs - fromMs) / columnCount;
  const breaksAhead = breaks.filter(at => at > start).reverse();
  const columns: Column[] = [];
  let nextBreak = breaksAhead.pop() ?? last;
  let previousSlot = -Infinity;
  while (start < last) {
    const followsPause = start === nextBreak;
    if (followsPause) nextBreak = breaksAhead.pop() ?? last;
    // Slots are fixed in time, so a line keeps its shape as it scrolls.
    const slot = Math.floor(tMs[start]! / columnMs);
    const slotEnd = firstFrom(tMs, (slot + 1) * columnMs, start + 1);
    const end = Math.min(slotEnd, nextBreak, last);
    const followsSilence = slot > previousSlot + 1;
    columns.push({ start, end, followsPause, followsSilence });
    previousSlot = slot;
    start = end;
  }
  return columns;
};

/** The samples of one axis that are worth drawing. */
export interface Trace {
  /** Positions of samples, in order, for each unbroken line. */
  lines: number[][];
  low: number;
  high: number;
}

/** Keeps each column's lowest and highest sample, so that no spike is lost. */
export const traceAxis = (
  values: Float32Array,
  pyramid: Pyramid,
  columns: Column[],
): Trace => {
  const { isFinite } = Number;
  const lines: number[][] = [];
  let line: number[] = [];
  let lastAt = -1;
  let low = Infinity;
  let high = -Infinity;

  for (let index = 0; index < columns.length; index++) {
    const { start, end, followsPause, followsSilence } = columns[index]!;
    const found = findExtremes(values, pyramid, start, end);
    const { lowAt, highAt } = found;
    if (lowAt < 0) continue;
    if (found.low < low) low = found.low;
    if (found.high > high) high = found.high;

    const joined = isFinite(values[start - 1]) && isFinite(values[start]);
    if (lastAt < 0 || followsPause || !joined) {
      line = [];
      lines.push(line);
    } else if (followsSilence) {
      // A long stroke must run between the samples on either side of the silence.
      if (lastAt < start - 1) line.push(start - 1);
      line.push(start);
      lastAt = start;
    }
    const earlier = lowAt < highAt ? lowAt : highAt;
    const later = lowAt < highAt ? highAt : lowAt;
    if (earlier > lastAt) line.push(earlier);
    if (later > earlier) line.push(later);
    lastAt = later;
  }
  return { lines, low, high };
};
