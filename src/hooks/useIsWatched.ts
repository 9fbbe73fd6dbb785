import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { usePlatform } from './usePlatform';

/** True while this screen is the one on show and the app is in the foreground. */
export const useIsWatched = (): boolean => {
  const { lifecycle } = usePlatform();
  const foreground = useSyncExternalStore(
    lifecycle.onChange,
    lifecycle.isForeground,
  );
  return useIsFocused() && foreground;
};
