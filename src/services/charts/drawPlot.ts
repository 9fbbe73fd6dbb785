import { splitIntoColumns, traceAxis, type Trace } from './columns';
import type { Pyramid } from './pyramid';
import type { ChartSamples } from './samples';
import { valueTicks, type Tick } from './ticks';
import type { TimeSpan } from './viewport';

/** Paths use whole numbers, which print fastest, in units finer than a pixel. */
export const UNITS_PER_DP = 4;

/** About the width of the line: a narrower column would show nothing more. */
const COLUMN_DP = 2;

export interface PlotRequest {
  samples: ChartSamples;
  /** One per axis, for a series too long to read on every frame. */
  pyramids?: Pyramid[];
  /** The axes to draw, which share one value scale. */
  axisIndexes: number[];
  span: TimeSpan;
  widthDp: number;
  heightDp: number;
}

export interface AxisPaths {
  axisIndex: number;
  line: string;
  /** Lines too short to be seen, such as a lone sample. */
  dots: string;
}

export interface Plot {
  /** From the bottom edge to the top. Empty when there is nothing to draw. */
  ticks: Tick[];
  paths: AxisPaths[];
}

const pathsOf = (
  { samples, span: { fromMs, toMs }, widthDp, heightDp }: PlotRequest,
  axisIndex: number,
  trace: Trace,
  ticks: Tick[],
): AxisPaths => {
  const { round } = Math;
  const { tMs } = samples;
  const values = samples.axes[axisIndex]!;
  const top = ticks[ticks.length - 1]!.value;
  const xScale = (widthDp * UNITS_PER_DP) / (toMs - fromMs);
  const yScale = (heightDp * UNITS_PER_DP) / (top - ticks[0]!.value);

  const paths = { axisIndex, line: '', dots: '' };
  for (const line of trace.lines) {
    const points = new Array<number>(line.length * 2);
    for (let step = 0; step < line.length; step++) {
      const at = line[step]!;
      points[step * 2] = round((tMs[at]! - fromMs) * xScale);
      points[step * 2 + 1] = round((top - values[at]!) * yScale);
    }
    if (line.length > 1) paths.line += `M${points.join(' ')}`;
    if (points[points.length - 2]! - points[0]! < COLUMN_DP * UNITS_PER_DP) {
      paths.dots += `M${points[0]} ${points[1]}h1`;
    }
  }
  return paths;
};

export const drawPlot = (request: PlotRequest): Plot => {
  const { samples, pyramids, axisIndexes, span, widthDp } = request;
  const columns = splitIntoColumns(samples, span, widthDp / COLUMN_DP);
  const traces = axisIndexes.map(axis =>
    traceAxis(samples.axes[axis]!, pyramids?.[axis] ?? [], columns),
  );
  const low = Math.min(...traces.map(trace => trace.low));
  const high = Math.max(...traces.map(trace => trace.high));
  if (low > high) return { ticks: [], paths: [] };

  const ticks = valueTicks(low, high);
  const paths = traces.map((trace, at) =>
    pathsOf(request, axisIndexes[at]!, trace, ticks),
  );
  return { ticks, paths };
};
