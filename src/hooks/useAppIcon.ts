import { useQuery } from '@tanstack/react-query';
import type { InstalledApp } from 'src/types/apps';
import { MINUTE_MS } from 'src/utils/format/duration';
import { usePlatform } from './usePlatform';

/** Undefined while the icon is being drawn, and null when it cannot be. */
export const useAppIcon = ({
  packageName,
  lastUpdateAt,
}: InstalledApp): string | null | undefined => {
  const { apps } = usePlatform();
  return useQuery({
    queryKey: ['apps', 'icon', packageName, lastUpdateAt],
    queryFn: () => apps.getAppIcon(packageName).catch(() => null),
    // Android may empty the cache folder at any time, so an address is not kept for long.
    staleTime: MINUTE_MS,
  }).data;
};
