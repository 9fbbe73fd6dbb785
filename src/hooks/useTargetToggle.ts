import { useCallback } from 'react';
import { MAX_TARGETS } from 'src/services/measurement/limits';
import { toggleTarget } from 'src/services/measurement/measureConfig';
import { isUnderWay } from 'src/services/measurement/runState';
import { runStoreOf } from 'src/services/measurement/runStore';
import type { SensorInfo } from 'src/types/sensors';
import { useStore } from 'zustand';
import { usePlatform } from './usePlatform';
import { useWording } from './useWording';

interface TargetToggle {
  /** True while a run is under way. */
  locked: boolean;
  toggle: (sensor: SensorInfo) => void;
}

/** `announce` is told when the limit refuses a target. */
export const useTargetToggle = (
  announce: (kind: 'info', text: string) => void,
): TargetToggle => {
  const platform = usePlatform();
  const { t } = useWording();
  const toggle = useCallback(
    (sensor: SensorInfo) => {
      if (toggleTarget(platform, sensor) === 'limit')
        announce('info', t('sensors.target.limit', { limit: MAX_TARGETS }));
    },
    [platform, announce, t],
  );
  return { locked: useStore(runStoreOf(platform), isUnderWay), toggle };
};
