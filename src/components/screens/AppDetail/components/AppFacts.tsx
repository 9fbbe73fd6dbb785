import { FieldCard, FieldRow, Group } from 'src/components/common';
import UsageAccessNotice from 'src/components/common/UsageAccessNotice';
import { useUsage } from 'src/hooks/useUsage';
import { useWording } from 'src/hooks/useWording';
import type { InstalledApp } from 'src/types/apps';
import {
  installFields,
  usageFields,
  versionFields,
  type DetailField,
} from '../detailModel';

const Fields = ({ fields }: { fields: DetailField[] }) => (
  <FieldCard>
    {fields.map(field => (
      <FieldRow key={field.label} {...field} />
    ))}
  </FieldCard>
);

const AppFacts = ({ app }: { app: InstalledApp }) => {
  const wording = useWording();
  const { t } = wording;
  const usage = useUsage();
  return (
    <>
      <Group title={t('apps.groups.usage')}>
        <Fields fields={usageFields(app.packageName, usage, wording)} />
        {usage?.status === 'accessOff' && <UsageAccessNotice />}
      </Group>
      <Group title={t('apps.groups.version')}>
        <Fields fields={versionFields(app, wording)} />
      </Group>
      <Group title={t('apps.groups.install')}>
        <Fields fields={installFields(app, wording)} />
      </Group>
    </>
  );
};

export default AppFacts;
