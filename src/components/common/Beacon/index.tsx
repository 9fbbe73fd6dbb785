import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useIsWatched } from 'src/hooks/useIsWatched';
import { useOscillation } from 'src/hooks/useOscillation';
import { durationMs, useTheme, type HueName } from 'src/theme';

/** The dot that marks live data. It rests while nobody can see it. */
const Beacon = ({ hue = 'accent' }: { hue?: HueName }) => {
  const backgroundColor = useTheme().colors.hues[hue].fill;
  const phase = useOscillation(durationMs.pulse, useIsWatched());
  const pulsing = useAnimatedStyle(() => ({
    opacity: 1 - phase.value * 0.6,
    transform: [{ scale: 1 + phase.value * 0.6 }],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.dot, { backgroundColor }, pulsing]}
    />
  );
};

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});

export default Beacon;
