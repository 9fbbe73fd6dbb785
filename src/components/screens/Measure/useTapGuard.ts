import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * True while a button is shown and for a moment after it has gone, so that the
 * second half of a double tap does not land on the control that took its place.
 */
export const useTapGuard = (buttonShown: boolean): boolean => {
  const [guarded, setGuarded] = useState(buttonShown);
  useEffect(() => {
    if (buttonShown) return setGuarded(true);
    if (!guarded) return;
    const timer = setTimeout(() => setGuarded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [buttonShown, guarded]);
  return guarded;
};
