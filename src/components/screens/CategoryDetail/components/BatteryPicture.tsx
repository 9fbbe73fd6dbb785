import { StyleSheet, View } from 'react-native';
import { useDevice } from 'src/hooks/useDevice';
import { useFacts } from 'src/hooks/useFacts';
import { useWording } from 'src/hooks/useWording';
import { CATEGORY_HUES, gap } from 'src/theme';
import { formatCelsius } from 'src/utils/format/hardware';
import LevelGauge from './LevelGauge';
import PictureCard from './PictureCard';
import Readout from './Readout';
import Trend from './Trend';

const LOW_PERCENT = 15;

const BatteryPicture = () => {
  const { t } = useWording();
  const [level, state, power] = useFacts([
    'battery.level',
    'battery.state',
    'battery.power',
  ]);
  const { percent, charging, hasTemperature } = useDevice(({ snapshot }) => ({
    percent: snapshot.batteryPct,
    charging: snapshot.chargingState === 'charging',
    hasTemperature: snapshot.batteryTempC !== null,
  }));
  if (!level.loading && percent === null && !hasTemperature) return null;
  const low = percent !== null && percent <= LOW_PERCENT && !charging;
  return (
    <PictureCard loading={level.loading} skeletonHeight={290}>
      <View style={styles.row}>
        <LevelGauge
          percent={percent}
          text={level.value}
          hue={low ? 'danger' : CATEGORY_HUES.battery}
          charging={charging}
        />
        <View style={styles.figures}>
          <Readout label={t('facts.label.battery.state')} text={state.value} />
          <Readout label={t('facts.label.battery.power')} text={power.value} />
        </View>
      </View>
      {hasTemperature && (
        <Trend
          title={t('device.picture.temperatureLastMinute')}
          series="batteryTempC"
          hue={CATEGORY_HUES.battery}
          leastSpan={2}
          format={formatCelsius}
        />
      )}
    </PictureCard>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.wide,
  },
  // A fixed basis, so that the gauge stays put when the state's wording changes.
  figures: { flexGrow: 1, flexBasis: 150, gap: gap.medium },
});

export default BatteryPicture;
