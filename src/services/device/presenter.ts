import isEqual from 'fast-deep-equal';
import { translatorFor } from 'src/i18n';
import type { Language } from 'src/types/preferences';
import { FACTS } from './catalogue';
import { androidVersionOf } from 'src/utils/androidVersions';
import type { Fact, FactId, Reason, Wording } from './facts/fact';
import type { DeviceState } from './monitor';

export interface FactText {
  loading: boolean;
  /** Null while loading, and when unavailable. */
  value: string | null;
  brief: string | null;
  /** What qualifies the value, or why there is none. */
  remark: string | null;
}

export type Presenter = (state: DeviceState, id: FactId) => FactText;

type Finding =
  { value: unknown } | { absent: Reason | 'loading' | 'tooOld' | null };

const findingOf = (
  fact: Fact,
  { snapshot, outcomes }: DeviceState,
): Finding => {
  if (fact.from.some(source => outcomes[source] === undefined))
    return { absent: 'loading' };
  const value = fact.read(snapshot);
  if (value !== null) return { value };
  if (fact.from.some(source => outcomes[source] === 'failed'))
    return { absent: 'noAnswer' };
  if ((snapshot.apiLevel ?? Infinity) < (fact.minApi ?? 0))
    return { absent: 'tooOld' };
  return { absent: fact.whyUnavailable?.(snapshot) ?? null };
};

const textOf = (fact: Fact, finding: Finding, wording: Wording): FactText => {
  if ('value' in finding) {
    const value = fact.format(finding.value, wording);
    return {
      loading: false,
      value,
      brief: fact.brief ? fact.brief(finding.value, wording) : value,
      remark: fact.caveat?.(finding.value, wording) ?? null,
    };
  }
  const { absent } = finding;
  const nothing = {
    loading: absent === 'loading',
    value: null,
    brief: null,
    remark: null,
  };
  if (absent === null || absent === 'loading') return nothing;
  const remark =
    absent === 'tooOld'
      ? wording.t('facts.needsAndroid', {
          version: androidVersionOf(fact.minApi ?? 0),
        })
      : wording.t(`facts.reason.${absent}`);
  return { ...nothing, remark };
};

/** Words facts in one language. A fact's text keeps its identity until it reads differently. */
export const createPresenter = (
  language: Language,
  forReport: boolean,
): Presenter => {
  const wording = { t: translatorFor(language).t, language, forReport };
  const latest = new Map<FactId, { finding: Finding; text: FactText }>();
  return (state, id) => {
    const finding = findingOf(FACTS[id], state);
    const before = latest.get(id);
    if (before && isEqual(before.finding, finding)) return before.text;
    const fresh = textOf(FACTS[id], finding, wording);
    const text = before && isEqual(before.text, fresh) ? before.text : fresh;
    latest.set(id, { finding, text });
    return text;
  };
};
