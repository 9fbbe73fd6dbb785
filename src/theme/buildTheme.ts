import type { TextStyle, ViewStyle } from 'react-native';
import type { Accent, Language, Mode, Style } from 'src/types/preferences';
import { buildPalette, type Palette } from './palette';
import { buildTypeScale, type TypeRole } from './typeScale';

const RADII = {
  default: { badge: 6, icon: 12, block: 16, card: 20, hero: 28, control: 999 },
  soft: { badge: 10, icon: 20, block: 22, card: 28, hero: 36, control: 999 },
  flat: { badge: 2, icon: 4, block: 4, card: 4, hero: 4, control: 4 },
};

export interface Appearance {
  mode: Mode;
  accent: Accent;
  style: Style;
  language: Language;
}

export interface Theme extends Appearance {
  colors: Palette;
  radius: (typeof RADII)[Style];
  type: Record<TypeRole, TextStyle>;
  /** The outline of cards, tiles and chips; Soft has none. */
  edge: ViewStyle;
  /** Only Default casts shadows. */
  shadow: { card: ViewStyle; hero: ViewStyle };
}

export const buildTheme = (appearance: Appearance): Theme => {
  const { mode, accent, style, language } = appearance;
  const colors = buildPalette(mode, accent, style);
  const cast = (boxShadow: string): ViewStyle =>
    style === 'default' && mode === 'light' ? { boxShadow } : {};
  return {
    ...appearance,
    colors,
    radius: RADII[style],
    type: buildTypeScale(language),
    edge:
      style === 'soft'
        ? {}
        : {
            borderWidth: 1,
            borderColor: style === 'flat' ? colors.border : colors.divider,
          },
    shadow: {
      card: cast('0 1px 3px rgba(17, 24, 39, 0.05)'),
      hero: cast('0 8px 20px rgba(17, 24, 39, 0.16)'),
    },
  };
};
