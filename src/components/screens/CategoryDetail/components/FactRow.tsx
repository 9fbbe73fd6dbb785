import { memo } from 'react';
import { FieldRow, toast } from 'src/components/common';
import { useFacts } from 'src/hooks/useFacts';
import { useReport } from 'src/hooks/useReport';
import { useWording } from 'src/hooks/useWording';
import type { Fact } from 'src/services/device/facts/fact';

const FactRow = ({ fact: { id, note } }: { fact: Fact }) => {
  const { t } = useWording();
  const { copyRow } = useReport();
  const [{ loading, value, remark }] = useFacts([id]);
  const explanation =
    note && (loading || value !== null) ? t(`facts.note.${note}`) : undefined;
  const copy = () => {
    copyRow(id);
    toast('success', t('device.share.copied'));
  };
  return (
    <FieldRow
      label={t(`facts.label.${id}`)}
      value={value}
      loading={loading}
      note={remark ?? explanation}
      onCopy={loading ? undefined : copy}
    />
  );
};

export default memo(FactRow);
