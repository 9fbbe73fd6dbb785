import { prefsStoreOf } from 'src/services/settings/preferences';
import type { Prefs } from 'src/types/preferences';
import { useStore } from 'zustand';
import { usePlatform } from './usePlatform';

export const usePrefs = (): [Prefs, (change: Partial<Prefs>) => void] => {
  const store = prefsStoreOf(usePlatform());
  return [useStore(store), store.setState];
};
