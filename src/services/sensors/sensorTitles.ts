import type { Translate } from 'src/i18n';
import type { Axis, RecordedSensor } from 'src/types/records';
import { SENSOR_TYPES, type AxisName } from './sensorTypes';

type Qualifier = (
  sensor: RecordedSensor,
  twins: RecordedSensor[],
) => string | null;

const plainTitle = (sensor: RecordedSensor, t: Translate): string => {
  const type = SENSOR_TYPES.get(sensor.type);
  return type
    ? t(`sensors.types.${type.key}.name`)
    : sensor.name || sensor.typeName;
};

/** Each sensor's translated type name. Twins add as little as tells them apart. */
export const sensorTitles = (
  sensors: RecordedSensor[],
  t: Translate,
): string[] => {
  const qualifiers: Qualifier[] = [
    (sensor, twins) =>
      sensor.wakeUp && twins.some(twin => !twin.wakeUp)
        ? t('sensors.wakeUpTwin')
        : null,
    (sensor, twins) =>
      twins.some(twin => twin.name !== sensor.name) ? sensor.name : null,
    (sensor, twins) =>
      twins.length > 1 ? String(twins.indexOf(sensor) + 1) : null,
  ];
  return qualifiers.reduce(
    (titles, qualify) =>
      sensors.map((sensor, index) => {
        const title = titles[index] as string;
        const twins = sensors.filter((_, other) => titles[other] === title);
        const qualifier = qualify(sensor, twins);
        return qualifier ? `${title} (${qualifier})` : title;
      }),
    sensors.map(sensor => plainTitle(sensor, t)),
  );
};

/** The axis's translated name, without its unit. */
export const axisLabel = ({ name }: Axis, t: Translate): string =>
  t(`sensors.axes.${name as AxisName}`, { defaultValue: name });
