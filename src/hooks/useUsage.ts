import { useQuery } from '@tanstack/react-query';
import { readUsage } from 'src/services/apps/usage';
import type { UsageReport } from 'src/types/apps';
import { usePlatform } from './usePlatform';

/** Undefined until first read. Read again on resume, since access is changed outside the app. */
export const useUsage = (): UsageReport | undefined => {
  const platform = usePlatform();
  return useQuery({
    queryKey: ['apps', 'usage'],
    queryFn: () => readUsage(platform),
  }).data;
};
