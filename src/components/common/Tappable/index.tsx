import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Large things shrink less, so that their edges move about as far. */
  large?: boolean;
}

/** Shrinks under the finger, or dims when the user has asked for less motion. */
const Tappable = ({ style, large = false, disabled, ...rest }: Props) => {
  const shrunk = large ? styles.shrunkSlightly : styles.shrunk;
  const pressedStyle = useReducedMotion() ? styles.dimmed : shrunk;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  shrunk: { transform: [{ scale: 0.96 }] },
  shrunkSlightly: { transform: [{ scale: 0.98 }] },
  dimmed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});

export default Tappable;
