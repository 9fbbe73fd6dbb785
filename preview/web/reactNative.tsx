import {
  StyleSheet,
  Text as WebText,
  useWindowDimensions as useWebDimensions,
  type ScaledSize,
  type TextProps,
} from 'react-native';

export * from 'react-native';

// Browsers have no system text size, so the app's own code gets it from the address.
const fontScale =
  Number(new URLSearchParams(window.location.search).get('textScale')) || 1;

export const useWindowDimensions = (): ScaledSize => ({
  ...useWebDimensions(),
  fontScale,
});

const ScaledText = ({ style, maxFontSizeMultiplier, ...rest }: TextProps) => {
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scaled = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return <WebText style={[style, scaled]} {...rest} />;
};

export const Text = fontScale === 1 ? WebText : ScaledText;
