import type { Accent, Mode, Style } from 'src/types/preferences';
import { blend } from './blend';
import {
  ACCENT_RAMPS,
  FIXED_RAMPS,
  MIDNIGHT,
  NEUTRALS,
  WHITE,
  type Ramp,
} from './ramps';

export type HueName = keyof typeof FIXED_RAMPS | 'accent';

/** A fill is too light to read as text, so each hue has a shade for each use. */
export interface Hue {
  fill: string;
  text: string;
  wash: string;
  /** What an icon sits on when it lies on a tile. */
  plate: string;
  /** A tile's background, from its first corner to the opposite one. */
  tile: [string, string];
}

export type Ink =
  'strong' | 'soft' | 'faint' | 'onFill' | 'hero' | 'heroSoft' | HueName;

export interface Palette {
  page: string;
  card: string;
  raised: string;
  /** The muted fill of blocks inside cards. */
  well: string;
  border: string;
  divider: string;
  outline: string;
  backdrop: string;
  hero: { stops: string[]; chip: string; rule: string };
  hues: Record<HueName, Hue>;
  ink: Record<Ink, string>;
}

const mapValues = <Key extends string, From, To>(
  record: Record<Key, From>,
  convert: (value: From) => To,
): Record<Key, To> =>
  Object.fromEntries(
    Object.entries<From>(record).map(([key, value]) => [key, convert(value)]),
  ) as Record<Key, To>;

const surfacesOf = (mode: Mode, style: Style, accent: Ramp) => {
  const { page, card, raised, well } = NEUTRALS[mode];
  if (style === 'default') return { page, card, raised, well };
  if (style === 'flat') return { page: card, card, raised, well };
  const tint = (under: string, opacity: number) =>
    blend(under, accent.base, opacity);
  return mode === 'light'
    ? { page: tint(WHITE, 0.07), card, raised, well: tint(WHITE, 0.07) }
    : {
        page: tint(page, 0.05),
        card: tint(well, 0.05),
        raised: tint(well, 0.08),
        well: tint(raised, 0.05),
      };
};

const hueOf = (ramp: Ramp, mode: Mode, style: Style, card: string): Hue => {
  const light = mode === 'light';
  if (style === 'soft') {
    const wash = blend(card, ramp.base, light ? 0.18 : 0.14);
    return {
      fill: light ? ramp.bright : ramp.pastel,
      text: light ? ramp.deepest : ramp.pastel,
      wash,
      plate: card,
      tile: [wash, wash],
    };
  }
  const wash = blend(card, ramp.base, light ? 0.12 : 0.16);
  return {
    fill: light ? ramp.base : ramp.bright,
    text: light ? ramp.deep : ramp.bright,
    wash,
    plate: style === 'flat' ? wash : blend(card, ramp.base, light ? 0.22 : 0.3),
    tile: [style === 'flat' ? card : wash, card],
  };
};

const heroOf = (mode: Mode, style: Style, accent: Ramp) => {
  const light = mode === 'light';
  if (style === 'soft' && light) {
    const pastel = (opacity: number) =>
      blend(accent.pale, accent.pastel, opacity);
    return {
      stops: [pastel(0.7), pastel(0.45), pastel(0.2)],
      chip: blend(accent.pale, WHITE, 0.5),
      rule: blend(accent.pastel, accent.deep, 0.15),
      text: MIDNIGHT,
      textSoft: accent.deepest,
    } as const;
  }
  const shade = (depth: number) =>
    light
      ? blend(accent.deep, accent.deepest, depth)
      : blend(
          accent.deepest,
          MIDNIGHT,
          (style === 'soft' ? 0.1 : 0.25) + depth * 0.45,
        );
  const middle = shade(0.5);
  return {
    stops:
      style === 'flat'
        ? [middle, middle, middle]
        : [shade(0), middle, shade(1)],
    chip: light
      ? blend(shade(1), MIDNIGHT, 0.1)
      : blend(shade(0), accent.base, 0.22),
    rule: blend(middle, accent.pastel, 0.22),
    text: WHITE,
    textSoft: light ? accent.pale : blend(accent.pale, accent.pastel, 0.4),
  } as const;
};

export const buildPalette = (
  mode: Mode,
  accent: Accent,
  style: Style,
): Palette => {
  const { border, outline, backdrop, strong, soft, faint } = NEUTRALS[mode];
  const accentRamp = ACCENT_RAMPS[accent];
  const surfaces = surfacesOf(mode, style, accentRamp);
  const hues = mapValues({ ...FIXED_RAMPS, accent: accentRamp }, ramp =>
    hueOf(ramp, mode, style, surfaces.card),
  );
  const { stops, chip, rule, text, textSoft } = heroOf(mode, style, accentRamp);
  return {
    ...surfaces,
    border,
    outline,
    backdrop,
    divider: blend(surfaces.card, strong, 0.07),
    hero: { stops: [...stops], chip, rule },
    hues,
    ink: {
      ...mapValues(hues, hue => hue.text),
      strong,
      soft,
      faint,
      onFill: MIDNIGHT,
      hero: text,
      heroSoft: textSoft,
    },
  };
};
