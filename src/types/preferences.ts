export const ACCENTS = [
  'green',
  'cyan',
  'blue',
  'violet',
  'pink',
  'orange',
  'yellow',
] as const;
export const STYLES = ['default', 'soft', 'flat'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_CHOICES = ['system', 'en', 'ko'] as const;

export type Accent = (typeof ACCENTS)[number];
export type Style = (typeof STYLES)[number];
export type Mode = 'light' | 'dark';
export type Language = 'en' | 'ko';

export interface Prefs {
  accent: Accent;
  style: Style;
  theme: (typeof THEME_CHOICES)[number];
  language: (typeof LANGUAGE_CHOICES)[number];
  adsRemoved: boolean;
}
