import type { Usage } from 'src/types/device';

type Maybe<Value> = Value | null | undefined;

/** Android leaves an unset string empty, blank or "unknown". */
export const textOf = (raw: Maybe<string>): string | null => {
  // eslint-disable-next-line no-control-regex
  const text = raw?.replace(/[\s\x00-\x1f]+/g, ' ').trim();
  return text && !/^<?(unknown|null|undefined)>?$/i.test(text) ? text : null;
};

/** Sentinels such as -1 and the smallest integer fall outside every range. */
export const within = (
  raw: Maybe<number>,
  least: number,
  most = Number.MAX_SAFE_INTEGER,
): number | null =>
  typeof raw === 'number' && raw >= least && raw <= most ? raw : null;

/** Looks up an Android constant. A code that the table lacks is unavailable. */
export const named = <Name>(
  names: Record<number, Name>,
  code: Maybe<number>,
): Name | null => names[code ?? -1] ?? null;

export const distinct = <Value>(values: Maybe<Value>[]): Value[] =>
  [...new Set(values)].filter(
    (value): value is Value => value !== null && value !== undefined,
  );

export const nonEmpty = <Value>(values: Value[]): Value[] | null =>
  values.length > 0 ? values : null;

export const usageOf = (
  totalBytes: number | null,
  freeBytes: number | null,
): Usage | null =>
  totalBytes === null || freeBytes === null || freeBytes > totalBytes
    ? null
    : { usedBytes: totalBytes - freeBytes, totalBytes };
