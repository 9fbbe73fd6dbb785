import type { Translate } from 'src/i18n';
import { trimDecimals } from './numbers';

const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const STEPS = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
  ['seconds', SECOND_MS],
] as const;

/** The two largest units: "250 ms", "10.2 s", "3 min 5 s", "2 d 4 h". */
export const formatDuration = (durationMs: number, t: Translate): string => {
  if (durationMs > 0 && durationMs < SECOND_MS) {
    return t('common.duration.milliseconds', {
      amount: Math.floor(durationMs),
    });
  }
  if (durationMs < MINUTE_MS) {
    const amount = trimDecimals(Math.floor(durationMs / 100) / 10, 1);
    return t('common.duration.seconds', { amount });
  }
  const largest = STEPS.findIndex(([, stepMs]) => durationMs >= stepMs);
  let restMs = durationMs;
  return STEPS.slice(largest, largest + 2)
    .flatMap(([name, stepMs]) => {
      const amount = Math.floor(restMs / stepMs);
      restMs -= amount * stepMs;
      return amount > 0 ? t(`common.duration.${name}`, { amount }) : [];
    })
    .join(' ');
};
