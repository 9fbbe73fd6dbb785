import fc from 'fast-check';
import { splitIntoColumns, traceAxis } from 'src/services/charts/columns';
import { drawPlot } from 'src/services/charts/drawPlot';
import { createLiveWindow } from 'src/services/charts/liveWindow';
import { buildPyramid, findExtremes } from 'src/services/charts/pyramid';
import { meanIntervalMs, withPauses } from 'src/services/charts/samples';
import { formatOffset, timeTicks, valueTicks } from 'src/services/charts/ticks';
import { shiftSpan, zoomSpan } from 'src/services/charts/viewport';

const holds = (arbitraries, check, numRuns = 200) =>
  fc.assert(fc.property(...arbitraries, check), { seed: 31, numRuns });

const finite = fc.float({ noNaN: true, noDefaultInfinity: true });
const reading = fc.oneof(
  { weight: 12, arbitrary: fc.integer({ min: -500, max: 500 }) },
  { weight: 1, arbitrary: fc.constantFrom(NaN, Infinity, -Infinity) },
);
const share = fc.integer({ min: 0, max: 1000 }).map(parts => parts / 1000);
const range = (start, end) =>
  Array.from({ length: end - start }, (_, at) => start + at);

const samplesOf = (times, values, breaks = []) => ({
  tMs: Int32Array.from(times),
  axes: [Float32Array.from(values)],
  breaks,
});

const anyRun = fc
  .array(
    fc.tuple(fc.constantFrom(0, 1, 5, 50, 50, 4000), reading, fc.nat(30)),
    { maxLength: 400, size: 'max' },
  )
  .map(steps => {
    let tMs = 0;
    return samplesOf(
      steps.map(([gapMs]) => (tMs += gapMs)),
      steps.map(([, value]) => value),
      range(1, Math.max(1, steps.length)).filter(at => steps[at][2] === 7),
    );
  });

const plotOf = (samples, span) =>
  drawPlot({
    samples,
    pyramids: samples.axes.map(buildPyramid),
    axisIndexes: [0],
    span,
    widthDp: 100,
    heightDp: 100,
    columnDp: 2,
  });

test('the pyramid finds what reading every sample finds', () => {
  const long = fc.array(reading, { maxLength: 9000, size: 'max' });
  holds(
    [long, share, share],
    (list, a, b) => {
      const values = Float32Array.from(list);
      const start = Math.floor(Math.min(a, b) * list.length);
      const end = Math.floor(Math.max(a, b) * list.length);
      const inside = list.slice(start, end).filter(Number.isFinite);
      const found = findExtremes(values, [start, end], buildPyramid(values));
      expect([values[found[0]], values[found[1]]]).toEqual(
        inside.length > 0
          ? [Math.min(...inside), Math.max(...inside)]
          : [undefined, undefined],
      );
    },
    60,
  );
});

test('a trace loses no extreme, and bridges no pause or visible hole', () => {
  holds([anyRun, share, share], (samples, from, length) => {
    const { tMs, axes, breaks } = samples;
    const [values] = axes;
    const fromMs = from * (tMs.at(-1) ?? 0);
    const span = { fromMs, toMs: fromMs + 500 + length * 100_000 };
    const columnMs = (span.toMs - fromMs) / 40;
    const columns = splitIntoColumns(samples, span, 40);
    const { lines } = traceAxis(values, columns, buildPyramid(values));
    const drawn = lines.flat();
    const near = (a, b) => Math.abs(tMs[a] - tMs[b]) <= columnMs;

    const lost = range(0, tMs.length)
      .filter(at => tMs[at] >= fromMs && tMs[at] <= span.toMs)
      .filter(at => Number.isFinite(values[at]))
      .filter(at => {
        const around = drawn.filter(other => near(at, other));
        const seen = around.map(other => values[other]);
        return values[at] < Math.min(...seen) || values[at] > Math.max(...seen);
      });
    const wrongStrokes = lines
      .flatMap(line => line.slice(1).map((to, step) => [line[step], to]))
      .filter(
        ([a, b]) =>
          b <= a ||
          breaks.some(at => at > a && at <= b) ||
          (b > a + 1 && tMs[b] - tMs[a] > 2 * columnMs),
      );
    expect({ lost, wrongStrokes }).toEqual({ lost: [], wrongStrokes: [] });
    expect(drawn.every(at => Number.isFinite(values[at]))).toBe(true);
  });
});

test('one sample in 200,000 reaches the top of a short path', () => {
  const times = range(0, 200_000).map(at => at * 50);
  const samples = samplesOf(
    times,
    times.map(tMs => (tMs === 6_172_850 ? 40 : 0)),
  );
  const { ticks, paths } = plotOf(samples, { fromMs: 0, toMs: 10_000_000 });
  expect(ticks.map(tick => tick.label).join()).toBe('0,10,20,30,40');
  expect(paths[0].line).toContain(' 247 0 ');
  expect(paths[0].line.length).toBeLessThan(1000);
});

test('a line breaks at a missing value and at a pause, and a lone sample is a dot', () => {
  const samples = samplesOf(
    [0, 100, 200, 300, 900, 1000],
    [0, 4, NaN, 2, 0, 4],
  );
  const paused = withPauses(samples, [{ fromMs: 300, toMs: 850 }]);
  expect(plotOf(paused, { fromMs: 0, toMs: 1000 }).paths).toEqual([
    { axisIndex: 0, line: 'M 0 400 40 0M 360 400 400 0', dots: 'M 120 200h1' },
  ]);
});

test('between two samples a line crosses the plot, unless that time was paused', () => {
  const span = { fromMs: 4000, toMs: 5000 };
  const across = breaks => plotOf(samplesOf([0, 9000], [0, 4], breaks), span);
  expect(across([]).paths[0].line).toMatch(/^M -\d+ 400 2000 0$/);
  expect(across([1])).toEqual({ ticks: [], paths: [] });
});

test('the mean interval leaves pauses out', () => {
  const series = samplesOf([0, 100, 200, 5000, 5100, 9000], []);
  const pauses = [
    { fromMs: 250, toMs: 3000 },
    { fromMs: 3010, toMs: 4990 },
    { fromMs: 5100, toMs: 9000 },
    { fromMs: 9050, toMs: 9900 },
  ];
  expect(meanIntervalMs(withPauses(series, pauses))).toBe(100);
  expect(meanIntervalMs(samplesOf([], []))).toBeNull();
  expect(meanIntervalMs(samplesOf([0, 900], [], [1]))).toBeNull();
});

test('the live window holds what a plain list holds, at any rate', () => {
  const bursts = fc.array(
    fc.tuple(fc.constantFrom(0, 2, 50, 40_000), fc.nat(3000), fc.boolean()),
    { maxLength: 6 },
  );
  holds(
    [fc.constantFrom(0, 2048), bursts],
    (lead, rest) => {
      const window = createLiveWindow(2);
      const list = [];
      let tMs = 0;
      let broken = false;
      for (const [gapMs, count, pauseAfter] of [[50, lead, true], ...rest]) {
        range(0, count).forEach(() => {
          window.push((tMs += gapMs), [list.length]);
          list.push({ tMs, value: list.length, broken });
          broken = false;
        });
        if (pauseAfter) window.markBreak();
        broken ||= pauseAfter;
      }
      const first = list.findIndex(sample => sample.tMs >= tMs - 30_000);
      const kept = list.slice(Math.max(0, first - 1));
      const { tMs: times, axes, breaks } = window.read();
      expect(times.join()).toBe(kept.map(sample => sample.tMs).join());
      expect(axes[0].join()).toBe(kept.map(sample => sample.value).join());
      expect(axes[1].every(Number.isNaN)).toBe(true);
      expect(breaks).toEqual(
        kept.flatMap((sample, at) => (at > 0 && sample.broken ? at : [])),
      );
    },
    60,
  );
});

test('value ticks enclose any range, with short, distinct and true labels', () => {
  const narrow = fc
    .tuple(fc.integer({ min: -2000, max: 2000 }), share)
    .map(([level, part]) => [level, level + part / 100]);
  const ranges = fc.oneof(fc.tuple(finite, finite), narrow);
  holds([ranges], ends => {
    const [low, high] = [Math.min(...ends), Math.max(...ends)];
    const ticks = valueTicks(low, high);
    const slack = (ticks[1].value - ticks[0].value) / 1e6;
    expect(ticks[0].value - slack).toBeLessThanOrEqual(low);
    expect(ticks.at(-1).value + slack).toBeGreaterThanOrEqual(high);
    expect(ticks.length).toBeLessThanOrEqual(6);
    for (const { value, label } of ticks) {
      expect(Math.abs(Number(label) - value)).toBeLessThan(slack);
      expect(label.length).toBeLessThanOrEqual(9);
    }
  });
});

test.each([
  [0, 0, '-1.0 -0.5 0.0 0.5 1.0'],
  [5, 5, '4.6 4.8 5.0 5.2 5.4'],
  [1013.21, 1013.27, '1013.20 1013.22 1013.24 1013.26 1013.28'],
  [0, 3.4e38, '0 1e38 2e38 3e38 4e38'],
])('the scale from %p to %p reads %s', (low, high, labels) => {
  expect(valueTicks(low, high).map(tick => tick.label)).toEqual(
    labels.split(' '),
  );
});

test('time ticks read like a stopwatch', () => {
  const labels = (fromMs, toMs) =>
    timeTicks({ fromMs, toMs }, 4).map(tick => tick.label);
  expect(labels(0, 10_200)).toEqual(['0:00', '0:05', '0:10']);
  expect(labels(59_700, 60_300)).toEqual(['0:59.8', '1:00.0', '1:00.2']);
  expect(labels(0, 9e6)).toEqual(['0:00', '1:00:00', '2:00:00']);
  expect(formatOffset(59_960, true)).toBe('1:00.0');
});

describe('zoom and pan', () => {
  const whole = { fromMs: 0, toMs: 60_000 };

  test('the time under the fingers stays under them', () => {
    expect(zoomSpan(whole, whole, 4, 0.25)).toEqual({
      fromMs: 11_250,
      toMs: 26_250,
    });
  });

  test('no gesture leaves the record or collapses the span', () => {
    const moves = fc.array(fc.tuple(fc.double(), share, share));
    holds([moves], list => {
      let span = whole;
      for (const [factor, anchor, drag] of list) {
        span = zoomSpan(span, whole, factor, anchor);
        span = shiftSpan(span, whole, drag * 4 - 2);
        expect(span.fromMs).toBeGreaterThanOrEqual(0);
        expect(span.toMs).toBeLessThanOrEqual(whole.toMs);
        expect(span.toMs - span.fromMs).toBeGreaterThan(499.99);
      }
    });
  });
});
