const { abs, floor, fround, log10, round } = Math;

/** Up to 10^22 a double holds each of these exactly, so dividing by one rounds as parsing does. */
const POWERS_OF_TEN = Array.from({ length: 23 }, (_, n) => Number(`1e${n}`));

/** Any decimal this short survives a 32-bit float, so a shorter one shows as trailing zeros. */
const SAFE_DIGITS = 6;

const byTrial = (value: number): string => {
  for (let digits = 1; ; digits++) {
    const decimal = Number(value.toPrecision(digits));
    if (fround(decimal) === value) return String(decimal);
  }
};

/** The shortest decimal that reads back as the same 32-bit float; empty when it is not finite. */
export const shortestDecimal = (reading: number): string => {
  const value = fround(reading);
  const size = abs(value);
  if (!(size >= 1e-12 && size < 1e6))
    return size < Infinity ? byTrial(value) : '';

  for (let places = SAFE_DIGITS - 1 - floor(log10(size)); ; places++) {
    const scale = POWERS_OF_TEN[places]!;
    const decimal = round(value * scale) / scale;
    if (fround(decimal) === value) return String(decimal);
  }
};
