import { findExtremes, type Pyramid } from './pyramid';
import { firstFrom, type ChartSamples } from './samples';
import type { TimeSpan } from './viewport';

/** Runs of consecutive samples, each drawn in one column of the plot. */
export interface Columns {
  /** Where each run starts, and where the last one ends. */
  bounds: number[];
  /** What lies between each run and the one before; a silence is an empty column. */
  gaps: ('none' | 'silence' | 'pause')[];
}

/** Also takes the sample beyond each edge, so that the line reaches that edge. */
export const splitIntoColumns = (
  { tMs, breaks }: ChartSamples,
  { fromMs, toMs }: TimeSpan,
  columnCount: number,
): Columns => {
  let start = firstFrom(tMs, fromMs);
  let last = firstFrom(tMs, Math.floor(toMs) + 1, start);
  if (start === last && (start === 0 || last === tMs.length))
    return { bounds: [], gaps: [] };
  if (start > 0 && !breaks.includes(start)) start -= 1;
  if (last < tMs.length && !breaks.includes(last)) last += 1;

  const columnMs = (toMs - fromMs) / columnCount;
  const breaksAhead = breaks.filter(at => at > start && at < last).reverse();
  const bounds = [start];
  const gaps: Columns['gaps'] = [];
  const { floor } = Math;
  let nextBreak = breaksAhead.pop() ?? last;
  let previousSlot = -Infinity;
  for (let column = 0; start < last; column++) {
    // Slots are fixed in time, so a line keeps its shape as it scrolls.
    const slot = floor(tMs[start]! / columnMs);
    gaps[column] = slot > previousSlot + 1 ? 'silence' : 'none';
    if (start === nextBreak) {
      gaps[column] = 'pause';
      nextBreak = breaksAhead.pop() ?? last;
    }
    start = firstFrom(tMs, (slot + 1) * columnMs, start + 1);
    if (start > nextBreak) start = nextBreak;
    bounds[column + 1] = start;
    previousSlot = slot;
  }
  return { bounds, gaps };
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
  { bounds, gaps }: Columns,
  pyramid?: Pyramid,
): Trace => {
  const extremes = findExtremes(values, bounds, pyramid);
  const lines: number[][] = [];
  let line: number[] = [];
  let lastAt = -1;
  let low = Infinity;
  let high = -Infinity;

  for (let column = 0, count = gaps.length; column < count; column++) {
    const lowAt = extremes[column * 2]!;
    const highAt = extremes[column * 2 + 1]!;
    if (lowAt < 0) continue;
    if (values[lowAt]! < low) low = values[lowAt]!;
    if (values[highAt]! > high) high = values[highAt]!;

    const start = bounds[column]!;
    const gap = gaps[column];
    // Zero unless one of the two is not finite, and far quicker than asking.
    const hole = lastAt < 0 || (values[start - 1]! - values[start]!) * 0 !== 0;
    if (hole || gap === 'pause') {
      line = [];
      lines.push(line);
    } else if (gap === 'silence') {
      // A long stroke must run between the samples on either side of the silence.
      if (lastAt < start - 1) line.push(start - 1);
      line.push(start);
      lastAt = start;
    }
    const earlier = lowAt < highAt ? lowAt : highAt;
    const later = lowAt < highAt ? highAt : lowAt;
    if (earlier > lastAt && later > earlier) line.push(earlier, later);
    else if (later > lastAt) line.push(later);
    lastAt = later;
  }
  return { lines, low, high };
};
