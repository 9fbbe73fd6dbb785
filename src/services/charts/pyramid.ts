const FAN_OUT = 16;

/**
 * Each level holds, for every block of the level below, the positions of its
 * lowest and highest sample. Without levels, a search reads every sample.
 */
export type Pyramid = Int32Array[];

/** Positions are -1 where no value was finite. */
export interface Extremes {
  low: number;
  high: number;
  lowAt: number;
  highAt: number;
}

/** Widens `found` by a run of samples, or by a run of one level's blocks. */
const scan = (
  found: Extremes,
  values: Float32Array,
  level: Int32Array | undefined,
  start: number,
  end: number,
) => {
  let { low, high, lowAt, highAt } = found;
  const last = level ? end * 2 : end;
  for (let entry = level ? start * 2 : start; entry < last; entry++) {
    const at = level ? level[entry]! : entry;
    const value = values[at]!;
    if (value < low && value > -Infinity) {
      low = value;
      lowAt = at;
    }
    if (value > high && value < Infinity) {
      high = value;
      highAt = at;
    }
  }
  found.low = low;
  found.high = high;
  found.lowAt = lowAt;
  found.highAt = highAt;
};

const nothingFound = (): Extremes => ({
  low: Infinity,
  high: -Infinity,
  lowAt: -1,
  highAt: -1,
});

export const buildPyramid = (values: Float32Array): Pyramid => {
  const pyramid: Pyramid = [];
  let blocks = Math.floor(values.length / FAN_OUT);
  for (; blocks > 0; blocks = Math.floor(blocks / FAN_OUT)) {
    const below = pyramid[pyramid.length - 1];
    const level = new Int32Array(blocks * 2);
    for (let block = 0; block < blocks; block++) {
      const found = nothingFound();
      scan(found, values, below, block * FAN_OUT, (block + 1) * FAN_OUT);
      level[block * 2] = found.lowAt;
      level[block * 2 + 1] = found.highAt;
    }
    pyramid.push(level);
  }
  return pyramid;
};

export const findExtremes = (
  values: Float32Array,
  pyramid: Pyramid,
  start: number,
  end: number,
): Extremes => {
  const found = nothingFound();
  let level: Int32Array | undefined;
  // Reads the ragged ends at each level, and leaves whole blocks to the next.
  for (let depth = 0; depth < pyramid.length; depth++) {
    const firstBlock = Math.ceil(start / FAN_OUT);
    const endBlock = Math.floor(end / FAN_OUT);
    if (firstBlock >= endBlock) break;
    scan(found, values, level, start, firstBlock * FAN_OUT);
    scan(found, values, level, endBlock * FAN_OUT, end);
    level = pyramid[depth];
    start = firstBlock;
    end = endBlock;
  }
  scan(found, values, level, start, end);
  return found;
};
