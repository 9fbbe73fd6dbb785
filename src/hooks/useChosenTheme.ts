import { useMemo, useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';
import { languageOfTag } from 'src/i18n';
import { buildTheme, type Theme } from 'src/theme';
import { usePlatform } from './usePlatform';
import { usePrefs } from './usePrefs';

/** Resolves the stored choices against the phone's own theme and language. */
export const useChosenTheme = (): Theme => {
  const { lifecycle, getSystemLanguage } = usePlatform();
  const [{ accent, style, theme, language: chosenLanguage }] = usePrefs();
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemTag = useSyncExternalStore(lifecycle.onChange, getSystemLanguage);

  const mode = theme === 'system' ? systemMode : theme;
  const language =
    chosenLanguage === 'system' ? languageOfTag(systemTag) : chosenLanguage;
  return useMemo(
    () => buildTheme({ mode, accent, style, language }),
    [mode, accent, style, language],
  );
};
