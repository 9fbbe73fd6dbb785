import { useState } from 'react';
import {
  Button,
  FieldCard,
  FieldRow,
  Group,
  Notice,
  PageScroll,
  toast,
} from 'src/components/common';
import { useMeasureConfig } from 'src/hooks/useMeasureConfig';
import { useTargetToggle } from 'src/hooks/useTargetToggle';
import { useWording } from 'src/hooks/useWording';
import type { SensorInfo } from 'src/types/sensors';
import { aboutFields, axisFields, type Field } from '../sensorFields';
import HelpSheet from './HelpSheet';

const Fields = ({ title, fields }: { title: string; fields: Field[] }) => (
  <Group title={title}>
    <FieldCard>
      {fields.map(field => (
        <FieldRow key={field.label} {...field} />
      ))}
    </FieldCard>
  </Group>
);

interface Props {
  sensor: SensorInfo;
  title: string;
}

const SensorFacts = ({ sensor, title }: Props) => {
  const { t } = useWording();
  const targeted = useMeasureConfig('targetIds').includes(sensor.id);
  const { locked, toggle } = useTargetToggle(toast);
  const [helping, setHelping] = useState(false);
  const obstacle = sensor.unsupportedReason
    ? t(`sensors.unsupported.${sensor.unsupportedReason}`)
    : locked && t('sensors.target.locked');
  return (
    <>
      <PageScroll>
        {obstacle ? <Notice text={obstacle} /> : null}
        <Button
          kind={targeted ? 'outlined' : 'filled'}
          icon={targeted ? 'minus' : 'plus'}
          label={t(targeted ? 'sensors.target.remove' : 'sensors.target.add')}
          disabled={Boolean(obstacle)}
          onPress={() => toggle(sensor)}
        />
        <Fields
          title={t('sensors.detail.axes')}
          fields={axisFields(sensor, t)}
        />
        <Button
          kind="outlined"
          icon="circle-question"
          label={t('sensors.detail.help')}
          onPress={() => setHelping(true)}
        />
        <Fields
          title={t('sensors.detail.about')}
          fields={aboutFields(sensor, t)}
        />
      </PageScroll>
      {helping && (
        <HelpSheet {...{ sensor, title }} onClose={() => setHelping(false)} />
      )}
    </>
  );
};

export default SensorFacts;
