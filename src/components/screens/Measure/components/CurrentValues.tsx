import { memo } from 'react';
import { View } from 'react-native';
import { Typography } from 'src/components/common';
import type { ChartAxis } from 'src/components/common/Chart/chartModel';
import { useWording } from 'src/hooks/useWording';
import { gap, sheetHook } from 'src/theme';
import { withUnit } from 'src/utils/format/numbers';
import { speakUnits } from 'src/utils/format/speakUnits';
import { liveValueText } from '../runWording';

interface Props {
  axes: ChartAxis[];
  values: number[];
}

/** Each value has a slot of fixed width, so changing digits move nothing. */
const CurrentValues = ({ axes, values }: Props) => {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <View style={styles.slots}>
      {axes.map(({ label, unit }, index) => {
        const text = liveValueText(values[index] ?? NaN);
        const reading = text ? withUnit(text, unit) : t('common.unavailable');
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={speakUnits(`${label}, ${reading}`, t).trim()}
            style={styles.slot}>
            <Typography variant="tiny" ink="soft">
              {unit ? `${label} · ${unit}` : label}
            </Typography>
            <Typography
              variant="subtitle"
              ink={text ? 'strong' : 'faint'}
              numberOfLines={1}>
              {text ?? reading}
            </Typography>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = sheetHook(({ colors, radius }) => ({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.small },
  slot: {
    flexGrow: 1,
    flexBasis: '30%',
    padding: gap.small,
    borderRadius: radius.icon,
    backgroundColor: colors.well,
    alignItems: 'center',
  },
}));

export default memo(CurrentValues);
