import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { gap, MIN_TOUCH, sheetHook, useTheme } from 'src/theme';
import Icon, { type IconName } from '../Icon';
import Tappable from '../Tappable';
import Typography from '../Typography';

const INKS = {
  filled: 'onFill',
  outlined: 'strong',
  destructive: 'danger',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INKS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Button = ({
  label,
  onPress,
  kind = 'filled',
  icon,
  disabled = false,
  busy = false,
  style,
}: Props) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INKS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[kind], style]}>
      {busy && <ActivityIndicator size="small" color={colors.ink[ink]} />}
      {!busy && icon && <Icon name={icon} size={14} ink={ink} />}
      <Typography variant="value" ink={ink} style={styles.label}>
        {label}
      </Typography>
    </Tappable>
  );
};

const useStyles = sheetHook(({ colors, radius }) => ({
  button: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.small,
    paddingHorizontal: gap.wide,
    paddingVertical: gap.small,
    borderRadius: radius.control,
  },
  filled: { backgroundColor: colors.hues.accent.fill },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  destructive: { backgroundColor: colors.hues.danger.wash },
  label: { flexShrink: 1, textAlign: 'center' },
}));

export default Button;
