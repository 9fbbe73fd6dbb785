import { useTranslation } from 'react-i18next';
import type { Translate } from 'src/i18n';
import { useTheme } from 'src/theme';
import type { Language } from 'src/types/preferences';

export const useWording = (): { t: Translate; language: Language } => ({
  t: useTranslation().t,
  language: useTheme().language,
});
