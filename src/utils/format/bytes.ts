import { withUnit } from './numbers';

const UNITS = ['KB', 'MB', 'GB', 'TB'] as const;

/** Binary units with one decimal. A size that would round to 1024.0 moves to the next unit. */
export const formatBytes = (bytes: number): string => {
  if (bytes < 1024) return withUnit(Math.round(bytes), 'B');
  let size = bytes / 1024;
  let step = 0;
  for (; size >= 1023.95 && step < UNITS.length - 1; step++) size /= 1024;
  return withUnit(size.toFixed(1), UNITS[step] as string);
};

/** A size as the box prints it. */
export const formatAdvertised = (gigabytes: number): string =>
  gigabytes >= 1024
    ? withUnit(gigabytes / 1024, 'TB')
    : withUnit(gigabytes, 'GB');
