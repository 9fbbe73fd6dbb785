import { StyleSheet, View } from 'react-native';
import { Typography } from 'src/components/common';
import { useDevice } from 'src/hooks/useDevice';
import { useFacts } from 'src/hooks/useFacts';
import { useWording } from 'src/hooks/useWording';
import { clustersOf } from 'src/services/device/processor/clusters';
import {
  formatClusterName,
  formatClusterRange,
} from 'src/services/device/processor/wording';
import { CATEGORY_HUES, gap } from 'src/theme';
import { speakUnits } from 'src/utils/format/speakUnits';
import CoreBar from './CoreBar';
import PictureCard from './PictureCard';

const ProcessorPicture = () => {
  const { t } = useWording();
  const [chip] = useFacts(['device.chip']);
  const cores = useDevice(({ snapshot }) => snapshot.cores);
  if (!chip.loading && !cores) return null;
  return (
    <PictureCard loading={chip.loading} skeletonHeight={300}>
      <Typography role="heading" variant="title">
        {chip.value ?? t('facts.group.processor')}
      </Typography>
      {clustersOf(cores ?? []).map(cluster => {
        const name = formatClusterName(cluster, t);
        const range = formatClusterRange(cluster, t) ?? '';
        return (
          <View key={cluster.cores[0]} style={styles.cluster}>
            <View
              accessible
              role="group"
              aria-label={speakUnits(`${name}, ${range}`, t)}
              style={styles.heading}>
              <Typography variant="control" ink={CATEGORY_HUES.device}>
                {name}
              </Typography>
              <Typography variant="caption" ink="faint">
                {range}
              </Typography>
            </View>
            {cluster.cores.map(core => (
              <CoreBar key={core} core={core} cluster={cluster} />
            ))}
          </View>
        );
      })}
    </PictureCard>
  );
};

const styles = StyleSheet.create({
  cluster: { gap: gap.tiny },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: gap.small,
  },
});

export default ProcessorPicture;
