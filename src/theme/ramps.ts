import type { Accent } from 'src/types/preferences';

/** Six shades of one hue, from the lightest. */
export interface Ramp {
  pale: string;
  pastel: string;
  bright: string;
  base: string;
  deep: string;
  deepest: string;
}

const ramp = (
  ...[pale, pastel, bright, base, deep, deepest]: [
    string,
    string,
    string,
    string,
    string,
    string,
  ]
): Ramp => ({ pale, pastel, bright, base, deep, deepest });

export const ACCENT_RAMPS: Record<Accent, Ramp> = {
  green: ramp('#D1FAE5', '#6EE7B7', '#34D399', '#10B981', '#047857', '#064E3B'),
  cyan: ramp('#CFFAFE', '#67E8F9', '#22D3EE', '#06B6D4', '#0D6E89', '#164E63'),
  blue: ramp('#DBEAFE', '#93C5FD', '#60A5FA', '#3B82F6', '#1D4ED8', '#1E3A8A'),
  violet: ramp(
    '#EDE9FE',
    '#C4B5FD',
    '#B197FC',
    '#9167F7',
    '#6D28D9',
    '#4C1D95',
  ),
  pink: ramp('#FCE7F3', '#F9A8D4', '#F472B6', '#EC4899', '#B8175A', '#831843'),
  orange: ramp(
    '#FFEDD5',
    '#FDBA74',
    '#FB923C',
    '#F97316',
    '#B23C0B',
    '#7C2D12',
  ),
  yellow: ramp(
    '#FEF9C3',
    '#FDE047',
    '#FACC15',
    '#EAB308',
    '#8A5606',
    '#713F12',
  ),
};

/** Hues that keep their meaning under every accent. */
export const FIXED_RAMPS = {
  success: ACCENT_RAMPS.green,
  warning: ramp(
    '#FEF3C7',
    '#FCD34D',
    '#FBBF24',
    '#F59E0B',
    '#92400E',
    '#78350F',
  ),
  danger: ramp(
    '#FEE2E2',
    '#FCA5A5',
    '#F87171',
    '#EF4444',
    '#B91C1C',
    '#7F1D1D',
  ),
  lime: ramp('#ECFCCB', '#BEF264', '#A3E635', '#84CC16', '#47720E', '#365314'),
  cyan: ACCENT_RAMPS.cyan,
  blue: ACCENT_RAMPS.blue,
  orange: ACCENT_RAMPS.orange,
  purple: ramp(
    '#F3E8FF',
    '#D8B4FE',
    '#C084FC',
    '#A855F7',
    '#7E22CE',
    '#581C87',
  ),
  pink: ACCENT_RAMPS.pink,
  grey: ramp('#F3F4F6', '#D1D5DB', '#A6ADB8', '#8B95A5', '#4B5563', '#374151'),
};

export const WHITE = '#FFFFFF';
export const MIDNIGHT = '#0A0E1A';

export const NEUTRALS = {
  light: {
    page: '#FAFAFA',
    card: WHITE,
    raised: WHITE,
    well: '#F4F5F7',
    border: '#E5E7EB',
    outline: '#6B7280',
    strong: '#111827',
    soft: '#4B5563',
    faint: '#5F6774',
    backdrop: 'rgba(10, 14, 26, 0.4)',
  },
  dark: {
    page: MIDNIGHT,
    card: '#111827',
    raised: '#1F2937',
    well: '#171F2E',
    border: '#2B3544',
    outline: '#7C8594',
    strong: '#FAFAFA',
    soft: '#B0B7C3',
    faint: '#98A1B0',
    backdrop: 'rgba(0, 0, 0, 0.6)',
  },
};
