import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { toInstalledApp } from 'src/services/apps/installedApp';
import type { InstalledApp } from 'src/types/apps';
import { usePlatform } from './usePlatform';

export const APP_LIST_KEY = ['apps', 'list'];

/** Read again on resume. An unchanged list keeps its identity, and so is not sorted again. */
export const useInstalledApps = (): UseQueryResult<InstalledApp[]> => {
  const { apps } = usePlatform();
  return useQuery({
    queryKey: APP_LIST_KEY,
    queryFn: async () => (await apps.listApps()).map(toInstalledApp),
  });
};
