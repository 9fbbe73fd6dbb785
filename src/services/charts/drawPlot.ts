import { splitIntoColumns, traceAxis, type Trace } from './columns';
import type { Pyramid } from './pyramid';
import type { ChartSamples } from './samples';
import { valueTicks, type Tick } from './ticks';
import type { TimeSpan } from './viewport';

/** Paths use whole numbers, in units finer than a pixel. */
export const UNITS_PER_DP = 4;

/** A record's columns are as wide as its line. Live ones are redrawn ten times a second. */
export const COLUMN_DP = { record: 2, live: 3 };

/** Printing numbers would otherwise take half of a frame. */
const PRINTED = Array.from({ length: 4096 }, (_, units) => ` ${units}`);

export interface PlotRequest {
  samples: ChartSamples;
  /** One per axis, for a series too long to read on every frame. */
  pyramids?: Pyramid[];
  /** The axes to draw, which share one value scale. */
  axisIndexes: number[];
  span: TimeSpan;
  widthDp: number;
  heightDp: number;
  columnDp: number;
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
  { samples, span: { fromMs, toMs }, widthDp, heightDp, columnDp }: PlotRequest,
  axisIndex: number,
  trace: Trace,
  ticks: Tick[],
): AxisPaths => {
  const { tMs } = samples;
  const values = samples.axes[axisIndex]!;
  const top = ticks[ticks.length - 1]!.value;
  const xScale = (widthDp * UNITS_PER_DP) / (toMs - fromMs);
  const yScale = (heightDp * UNITS_PER_DP) / (top - ticks[0]!.value);
  const columnMs = ((toMs - fromMs) * columnDp) / widthDp;

  const printed = PRINTED;
  const paths = { axisIndex, line: '', dots: '' };
  for (const line of trace.lines) {
    let path = 'M';
    let point = '';
    for (let step = 0, count = line.length; step < count; step++) {
      const at = line[step]!;
      const x = ((tMs[at]! - fromMs) * xScale + 0.5) | 0;
      const y = ((top - values[at]!) * yScale + 0.5) | 0;
      path += printed[x] ?? ` ${x}`;
      path += printed[y] ?? ` ${y}`;
      if (step === 0) point = path;
    }
    if (line.length > 1) paths.line += path;
    if (tMs[line[line.length - 1]!]! - tMs[line[0]!]! < columnMs) {
      paths.dots += `${point}h1`;
    }
  }
  return paths;
};

export const drawPlot = (request: PlotRequest): Plot => {
  const { samples, pyramids, axisIndexes, span, widthDp, columnDp } = request;
  const columns = splitIntoColumns(samples, span, widthDp / columnDp);
  const traces = axisIndexes.map(axis =>
    traceAxis(samples.axes[axis]!, columns, pyramids?.[axis]),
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
