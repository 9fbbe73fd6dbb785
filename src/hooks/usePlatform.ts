import { createContext, useContext } from 'react';
import type { Platform } from 'src/types/platform';

export const PlatformContext = createContext<Platform | null>(null);

export const usePlatform = (): Platform => {
  const platform = useContext(PlatformContext);
  if (!platform) throw new Error('usePlatform needs to be inside App');
  return platform;
};
