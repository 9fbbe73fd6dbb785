import { StyleSheet, View } from 'react-native';
import { Skeleton } from 'src/components/common';
import { useWording } from 'src/hooks/useWording';
import { gap, useTheme } from 'src/theme';

const ROWS = 6;

const ListSkeleton = () => {
  const { t } = useWording();
  const { radius } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.stack}>
      <Skeleton width="70%" height={36} radius={radius.control} />
      {Array.from({ length: ROWS }, (_, row) => (
        <Skeleton key={row} height={66} radius={radius.block} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {
    flex: 1,
    gap: gap.small,
    paddingHorizontal: gap.large,
    paddingTop: gap.tiny,
    overflow: 'hidden',
  },
});

export default ListSkeleton;
