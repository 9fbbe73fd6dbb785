import type { Translate } from 'src/i18n';
import { sensorTitles } from 'src/services/sensors/sensorTitles';
import { SENSOR_TYPES } from 'src/services/sensors/sensorTypes';
import type { SensorInfo } from 'src/types/sensors';

export interface SensorGroup {
  heading: string;
  entries: { sensor: SensorInfo; title: string }[];
}

/** One group per known type, then one for all the others. */
export const groupSensors = (
  sensors: SensorInfo[],
  t: Translate,
): SensorGroup[] => {
  const titles = sensorTitles(sensors, t);
  const entries = sensors.map((sensor, index) => ({
    sensor,
    title: titles[index]!,
  }));
  return [
    ...[...SENSOR_TYPES].map(([type, { key }]) => ({
      heading: t(`sensors.types.${key}.name`),
      entries: entries.filter(({ sensor }) => sensor.type === type),
    })),
    {
      heading: t('sensors.otherTypes'),
      entries: entries.filter(({ sensor }) => !SENSOR_TYPES.has(sensor.type)),
    },
  ].filter(group => group.entries.length > 0);
};
