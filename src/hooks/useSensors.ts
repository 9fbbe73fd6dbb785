import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { dropMissingTargets } from 'src/services/measurement/measureConfig';
import { describeSensors } from 'src/services/sensors/describeSensors';
import type { SensorInfo } from 'src/types/sensors';
import { usePlatform } from './usePlatform';

/** Read once, since a phone's sensors do not change. A failed listing leaves the targets alone. */
export const useSensors = (): UseQueryResult<SensorInfo[]> => {
  const platform = usePlatform();
  return useQuery({
    queryKey: ['sensors'],
    queryFn: async () => {
      const sensors = describeSensors(await platform.sensors.listSensors());
      dropMissingTargets(platform, sensors);
      return sensors;
    },
    staleTime: Infinity,
    gcTime: Infinity,
  });
};
