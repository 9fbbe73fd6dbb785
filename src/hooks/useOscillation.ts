import { useEffect } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Swings between 0 and 1 while `running`; rests at 0 otherwise and under reduced motion. */
export const useOscillation = (
  swingMs: number,
  running: boolean,
): SharedValue<number> => {
  const phase = useSharedValue(0);
  const still = useReducedMotion() || !running;
  useEffect(() => {
    if (still) return;
    phase.value = withRepeat(withTiming(1, { duration: swingMs }), -1, true);
    return () => {
      phase.value = 0;
    };
  }, [phase, still, swingMs]);
  return phase;
};
