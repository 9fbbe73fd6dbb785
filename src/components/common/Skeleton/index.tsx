import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useOscillation } from 'src/hooks/useOscillation';
import { durationMs, useTheme } from 'src/theme';

interface Props {
  width?: DimensionValue;
  height: number;
  radius?: number;
  color?: string;
}

const Skeleton = ({ width = '100%', height, radius, color }: Props) => {
  const theme = useTheme();
  const phase = useOscillation(durationMs.shimmer, true);
  const fading = useAnimatedStyle(() => ({ opacity: 1 - phase.value / 2 }));
  const shape = {
    width,
    height,
    borderRadius: radius ?? theme.radius.badge,
    backgroundColor: color ?? theme.colors.border,
  };
  return <Animated.View aria-hidden style={[shape, fading]} />;
};

export default Skeleton;
