import { FieldCard, FieldRow } from 'src/components/common';
import { useWording } from 'src/hooks/useWording';
import type { MeasurementRecord } from 'src/types/records';
import { formatDateTime } from 'src/utils/format/dates';
import { formatDuration } from 'src/utils/format/duration';
import { formatCount, withUnit } from 'src/utils/format/numbers';

const RecordFacts = ({ record }: { record: MeasurementRecord }) => {
  const { t, language } = useWording();
  return (
    <FieldCard>
      <FieldRow
        label={t('records.detail.started')}
        value={formatDateTime(record.startedAt, language)}
      />
      <FieldRow
        label={t('records.detail.duration')}
        value={formatDuration(record.durationMs, t)}
      />
      {record.mode === 'live' && (
        <FieldRow
          label={t('records.detail.interval')}
          value={withUnit(formatCount(record.requestedIntervalMs), 'ms')}
        />
      )}
      <FieldRow
        label={t('records.detail.sampleCount')}
        value={formatCount(record.sampleCount)}
      />
    </FieldCard>
  );
};

export default RecordFacts;
