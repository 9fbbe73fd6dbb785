import type { TrendPoint } from 'src/types/device';

export const POLL_INTERVAL_MS = 2000;
export const TREND_SPAN_MS = 60_000;

/** Points further apart than this have unmeasured time between them. */
const LONGEST_STEP_MS = 2.5 * POLL_INTERVAL_MS;

export const extendTrend = (
  trend: TrendPoint[],
  atMs: number,
  value: number | null,
): TrendPoint[] => {
  // Points from the future are left behind when the clock is set back.
  const recent = trend.filter(
    point => point.atMs >= atMs - TREND_SPAN_MS && point.atMs < atMs,
  );
  return value === null ? recent : [...recent, { atMs, value }];
};

/** Splits a trend where polling had stopped, so that no line is drawn across the gap. */
export const unbrokenRuns = (trend: TrendPoint[]): TrendPoint[][] => {
  const runs: TrendPoint[][] = [];
  let lastMs = -Infinity;
  for (const point of trend) {
    if (point.atMs - lastMs > LONGEST_STEP_MS) runs.push([]);
    runs[runs.length - 1]?.push(point);
    lastMs = point.atMs;
  }
  return runs;
};
