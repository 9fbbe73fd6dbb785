import type { Translate } from 'src/i18n';
import { oncePer } from '../oncePer';

const unitNamesOf = oncePer(
  (t: Translate) =>
    new Map(Object.entries(t('units', { returnObjects: true }))),
);

/** Words a value for a screen reader: "3.2 GB" becomes "3.2 gigabytes". */
export const speakUnits = (text: string, t: Translate): string => {
  const names = unitNamesOf(t);
  return text
    .replace(
      /\u00A0([^\s,)]+)/g,
      (_, unit: string) => ` ${names.get(unit) ?? unit}`,
    )
    .replace(/(\d)%/g, `$1 ${names.get('%')}`)
    .replace(/ × /g, ` ${names.get('×')} `)
    .replace(/ · /g, ', ');
};
