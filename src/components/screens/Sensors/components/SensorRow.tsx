import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable, Typography } from 'src/components/common';
import { useWording } from 'src/hooks/useWording';
import { gap, MIN_TOUCH } from 'src/theme';
import type { SensorInfo } from 'src/types/sensors';
import TargetSwitch from './TargetSwitch';

interface Props {
  sensor: SensorInfo;
  /** Unlike the sensor's name, it differs between twins. */
  title: string;
  targeted: boolean;
  locked: boolean;
  onToggle: (sensor: SensorInfo) => void;
}

const SensorRow = ({ sensor, title, targeted, locked, onToggle }: Props) => {
  const { t } = useWording();
  const navigation = useNavigation();
  const origin = [sensor.vendor, sensor.wakeUp && t('sensors.wakeUpTwin')]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.row}>
      <Tappable
        large
        style={styles.text}
        onPress={() =>
          navigation.navigate('SensorDetail', { sensorId: sensor.id })
        }>
        <Typography variant="value">{sensor.name || title}</Typography>
        {origin ? (
          <Typography variant="caption" ink="soft">
            {origin}
          </Typography>
        ) : null}
        {sensor.unsupportedReason && (
          <Typography variant="caption" ink="faint">
            {t(`sensors.unsupported.${sensor.unsupportedReason}`)}
          </Typography>
        )}
      </Tappable>
      <TargetSwitch
        label={t('sensors.target.toggle', { title })}
        checked={targeted}
        disabled={locked || !sensor.supported}
        onPress={() => onToggle(sensor)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: {
    flex: 1,
    minHeight: MIN_TOUCH,
    justifyContent: 'center',
    gap: gap.hair,
    paddingVertical: gap.small,
  },
});

export default memo(SensorRow);
