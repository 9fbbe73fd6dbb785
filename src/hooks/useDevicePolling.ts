import { useQuery } from '@tanstack/react-query';
import { deviceMonitorOf } from 'src/services/device/monitor';
import { POLL_INTERVAL_MS } from 'src/services/device/trend';
import { useIsWatched } from './useIsWatched';
import { usePlatform } from './usePlatform';

/** Polls while this screen is watched. Results reach the rows through the monitor, not through here. */
export const useDevicePolling = (): void => {
  const { poll } = deviceMonitorOf(usePlatform());
  useQuery({
    queryKey: ['devicePoll'],
    queryFn: () => poll().then(() => null),
    enabled: useIsWatched(),
    refetchInterval: POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
    gcTime: 0,
  });
};
