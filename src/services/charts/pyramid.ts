const FAN_OUT = 8;

/** The positions of the lowest and highest sample of each run in turn; -1 where none is finite. */
export type Extremes = Int32Array;

/** Each level holds the extremes of blocks of the level below. */
export type Pyramid = Extremes[];

/** Each run lies between two neighbouring `bounds`, which count samples or else `candidates`. */
const pickExtremes = (
  values: Float32Array,
  bounds: ArrayLike<number>,
  candidates?: ArrayLike<number>,
): Extremes => {
  const runs = Math.max(0, bounds.length - 1);
  const extremes = new Int32Array(runs * 2);
  // Hermes looks a global up on every use.
  const above = Infinity;
  const below = -above;
  let entry = bounds[0]!;
  for (let run = 0; run < runs; run++) {
    let low = above;
    let high = below;
    let lowAt = -1;
    let highAt = -1;
    for (const end = bounds[run + 1]!; entry < end; entry++) {
      const at = candidates ? candidates[entry]! : entry;
      const value = values[at]!;
      if (value < low && value > below) {
        low = value;
        lowAt = at;
      }
      if (value > high && value < above) {
        high = value;
        highAt = at;
      }
    }
    extremes[run * 2] = lowAt;
    extremes[run * 2 + 1] = highAt;
  }
  return extremes;
};

export const buildPyramid = (values: Float32Array): Pyramid => {
  const pyramid: Pyramid = [];
  let blocks = Math.floor(values.length / FAN_OUT);
  for (; blocks > 0; blocks = Math.floor(blocks / FAN_OUT)) {
    const below = pyramid[pyramid.length - 1];
    const entries = below ? FAN_OUT * 2 : FAN_OUT;
    const bounds = new Int32Array(blocks + 1).map((_, at) => at * entries);
    pyramid.push(pickExtremes(values, bounds, below));
  }
  return pyramid;
};

/** Lists the ragged ends of a run at each level, leaving whole blocks to the next. */
const addCandidates = (
  candidates: number[],
  pyramid: Pyramid,
  start: number,
  end: number,
) => {
  let count = candidates.length;
  for (let depth = 0; start < end; depth++) {
    const level = depth > 0 ? pyramid[depth - 1] : undefined;
    while (start < end && (start % FAN_OUT > 0 || end % FAN_OUT > 0)) {
      const at = start % FAN_OUT > 0 ? start++ : --end;
      candidates[count++] = level ? level[at * 2]! : at;
      if (level) candidates[count++] = level[at * 2 + 1]!;
    }
    start /= FAN_OUT;
    end /= FAN_OUT;
  }
};

/** Without a pyramid, every sample is read. */
export const findExtremes = (
  values: Float32Array,
  bounds: number[],
  pyramid?: Pyramid,
): Extremes => {
  if (!pyramid) return pickExtremes(values, bounds);
  const candidates: number[] = [];
  const candidateBounds = bounds.map((end, run) => {
    if (run > 0) addCandidates(candidates, pyramid, bounds[run - 1]!, end);
    return candidates.length;
  });
  return pickExtremes(values, candidateBounds, candidates);
};
