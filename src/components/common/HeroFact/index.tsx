import { StyleSheet, View } from 'react-native';
import { useWording } from 'src/hooks/useWording';
import { gap, useTheme } from 'src/theme';
import Skeleton from '../Skeleton';
import Typography from '../Typography';

interface Props {
  label: string;
  fact: { loading: boolean; value: string | null };
  caption?: string | null;
  big?: boolean;
}

/** A labelled value on a Hero. */
const HeroFact = ({ label, fact, caption, big = false }: Props) => {
  const { t } = useWording();
  const { colors, type } = useTheme();
  const variant = big ? 'readout' : 'value';
  return (
    <View style={styles.fact}>
      <Typography variant="eyebrow" ink="heroSoft">
        {label}
      </Typography>
      {fact.loading ? (
        <Skeleton
          width={big ? 180 : 110}
          height={type[variant].lineHeight ?? 0}
          color={colors.hero.chip}
        />
      ) : (
        <Typography
          variant={fact.value === null && big ? 'figure' : variant}
          ink="hero">
          {fact.value ?? t('common.unavailable')}
        </Typography>
      )}
      {caption ? (
        <Typography variant="caption" ink="heroSoft">
          {caption}
        </Typography>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  fact: { flexGrow: 1, flexShrink: 1, gap: gap.hair },
});

export default HeroFact;
