import { TREND_SPAN_MS, unbrokenRuns } from 'src/services/device/trend';
import type { Size, TrendPoint } from 'src/types/device';

/** Leaves room for the dot on the newest point. */
const TREND_MARGIN = 5;

export interface TrendShape {
  line: string;
  area: string;
  newest: { x: number; y: number };
  lowest: number;
  highest: number;
}

/** `leastSpan` keeps a tiny wobble from filling the chart's height. */
export const trendShapeOf = (
  trend: TrendPoint[],
  leastSpan: number,
  { width, height }: Size,
): TrendShape | null => {
  const newest = trend[trend.length - 1];
  if (!newest) return null;
  const values = trend.map(point => point.value);
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const span = Math.max(highest - lowest, leastSpan);
  const place = ({ atMs, value }: TrendPoint) => ({
    x: (1 - (newest.atMs - atMs) / TREND_SPAN_MS) * (width - TREND_MARGIN),
    y:
      height / 2 -
      ((value - (lowest + highest) / 2) / span) * (height - 2 * TREND_MARGIN),
  });
  const runs = unbrokenRuns(trend).map(run => run.map(place));
  const lineOf = (run: { x: number; y: number }[]) =>
    `M${run.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return {
    line: runs.map(lineOf).join(''),
    area: runs.map(run => `${lineOf(run)}V${height}H${run[0]?.x}Z`).join(''),
    newest: place(newest),
    lowest,
    highest,
  };
};
