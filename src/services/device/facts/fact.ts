import type { Translate } from 'src/i18n';
import type { facts as words } from 'src/i18n/en/facts';
import type { Category, DeviceSnapshot } from 'src/types/device';
import type { Language } from 'src/types/preferences';
import type { SourceName } from '../sources';

type Words = typeof words;

export type FactId = {
  [Of in Category]: `${Of}.${keyof Words['label'][Of] & string}`;
}[Category];
export type GroupId = keyof Words['group'];
export type Reason = keyof Words['reason'];

export interface Wording {
  t: Translate;
  language: Language;
  /** Reports write dates in ISO form. */
  forReport: boolean;
}

export interface Fact<Value = unknown> {
  id: FactId;
  /** The readings that it depends on. */
  from: SourceName[];
  /** Null is "Unavailable". The text is made again only when this value changes. */
  read(snapshot: DeviceSnapshot): Value | null;
  format(value: Value, wording: Wording): string;
  /** Its wording where no label stands beside it, as on a tile. */
  brief?(value: Value, wording: Wording): string | null;
  /** Qualifies this particular value, and goes with it into reports. */
  caveat?(value: Value, wording: Wording): string | null;
  /** Explains a row that people misread. */
  note?: keyof Words['note'];
  /** The first API level that offers it, if later than the app's own minimum. */
  minApi?: number;
  whyUnavailable?(snapshot: DeviceSnapshot): Reason | null;
}

export interface FactGroup {
  id: GroupId;
  facts: Fact[];
}

export const fact = <Value>(declared: Fact<Value>): Fact => declared;

type Extras<Value> = Partial<
  Omit<Fact<Value>, 'id' | 'from' | 'read' | 'format'>
>;

/** A fact that shows one snapshot field. */
export const field = <Name extends keyof DeviceSnapshot>(
  id: FactId,
  source: SourceName,
  name: Name,
  format: (
    value: NonNullable<DeviceSnapshot[Name]>,
    wording: Wording,
  ) => string,
  extras?: Extras<NonNullable<DeviceSnapshot[Name]>>,
): Fact =>
  fact({
    id,
    from: [source],
    read: snapshot => snapshot[name] ?? null,
    format,
    ...extras,
  });

export const verbatim = (value: string | number): string => String(value);
export const listed = (values: string[]): string => values.join(', ');
export const yesOrNo = (value: boolean, { t }: Wording): string =>
  t(value ? 'common.yes' : 'common.no');
export const onOrOff = (value: boolean, { t }: Wording): string =>
  t(value ? 'facts.value.on' : 'facts.value.off');
export const supportedOrNot = (value: boolean, { t }: Wording): string =>
  t(value ? 'facts.value.supported' : 'facts.value.notSupported');
