import type { FactId } from 'src/services/device/facts/fact';
import {
  createPresenter,
  type FactText,
  type Presenter,
} from 'src/services/device/presenter';
import { useTheme } from 'src/theme';
import type { Language } from 'src/types/preferences';
import { useDevice } from './useDevice';

const presenters: Partial<Record<Language, Presenter>> = {};

/** The text of each fact. Renders again only when one of them reads differently. */
export const useFacts = <const Ids extends readonly FactId[]>(
  ids: Ids,
): { [At in keyof Ids]: FactText } => {
  const { language } = useTheme();
  const present = (presenters[language] ??= createPresenter(language, false));
  return useDevice(state => ids.map(id => present(state, id))) as {
    [At in keyof Ids]: FactText;
  };
};
