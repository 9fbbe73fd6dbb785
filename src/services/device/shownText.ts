import type { Translate } from 'src/i18n';
import type { FactText } from './presenter';

/** A fact's value, or the word that stands in its place. */
export const shownText = (
  { loading, value }: Pick<FactText, 'loading' | 'value'>,
  t: Translate,
): string => value ?? t(loading ? 'common.loading' : 'common.unavailable');
