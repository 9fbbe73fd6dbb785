import type { Translate } from 'src/i18n';
import type { Language } from 'src/types/preferences';
import type { RecordSummary } from 'src/types/records';
import { formatDateTime } from 'src/utils/format/dates';
import { formatDuration } from 'src/utils/format/duration';
import { formatCount } from 'src/utils/format/numbers';
import { speakUnits } from 'src/utils/format/speakUnits';

export const describeRecord = (
  { name, startedAt, durationMs, sensorCount, sampleCount }: RecordSummary,
  t: Translate,
  language: Language,
) => {
  const started = formatDateTime(startedAt, language);
  const figures = [
    formatDuration(durationMs, t),
    t('records.sensors', { count: sensorCount }),
    t('records.samples', {
      count: sampleCount,
      amount: formatCount(sampleCount),
    }),
  ];
  const spoken = [name, started, speakUnits(figures.join(', '), t)].join(', ');
  return { started, figures, spoken };
};
