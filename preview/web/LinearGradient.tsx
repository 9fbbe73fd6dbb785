import { View, type ViewProps, type ViewStyle } from 'react-native';

/** react-native-linear-gradient in a browser. The app draws corner-to-corner gradients only. */
const LinearGradient = ({
  colors,
  style,
  children,
}: ViewProps & { colors: string[] }) => {
  const backgroundImage = `linear-gradient(to bottom right, ${colors.join()})`;
  return (
    <View style={[style, { backgroundImage } as ViewStyle]}>{children}</View>
  );
};

export default LinearGradient;
