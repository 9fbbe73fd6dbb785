import { speakUnits } from 'src/utils/format/speakUnits';
import { useWording } from './useWording';

/** Joins what a card shows into its one screen-reader stop. Empty parts are left out. */
export const useSpokenLabel = (
  ...parts: (string | null | undefined | false)[]
): string => speakUnits(parts.filter(Boolean).join(', '), useWording().t);
