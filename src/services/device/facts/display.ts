import type { DeviceSnapshot, Size } from 'src/types/device';
import { formatDuration } from 'src/utils/format/duration';
import { formatAspectRatio, formatSize } from 'src/utils/format/hardware';
import {
  formatPercent,
  trimDecimals,
  withUnit,
} from 'src/utils/format/numbers';
import { DPI_PER_SCALE, inDp } from '../normalise/display';
import {
  fact,
  field,
  supportedOrNot,
  verbatim,
  type FactGroup,
  type Reason,
  type Wording,
} from './fact';

const HDR_NAMES: Record<number, string> = {
  1: 'Dolby Vision',
  2: 'HDR10',
  3: 'HLG',
  4: 'HDR10+',
};

/** Phones store "never" as the largest 32-bit integer, or a little under it. */
const NEVER_FROM_MS = 2_000_000_000;

export const resolutionOf = ({
  screenWidthPx,
  screenHeightPx,
}: DeviceSnapshot): Size | null =>
  screenWidthPx && screenHeightPx
    ? { width: screenWidthPx, height: screenHeightPx }
    : null;

const whyNoPhysicalSize = ({ screenScaled }: DeviceSnapshot): Reason | null => {
  if (screenScaled === null) return null;
  return screenScaled ? 'screenScaled' : 'implausibleScreen';
};

const sizeClassOf = ({ windowPx, densityDpi }: DeviceSnapshot) => {
  if (!windowPx || !densityDpi) return null;
  const { width } = inDp(windowPx, densityDpi);
  if (width < 600) return 'compact';
  return width < 840 ? 'medium' : 'expanded';
};

const inches = (size: number): string => withUnit(size.toFixed(1), 'in');
const hertz = (rate: number | string): string => withUnit(rate, 'Hz');
const about = (value: string, { t }: Wording): string =>
  t('facts.value.about', { value });

export const DISPLAY_FACTS: FactGroup[] = [
  {
    id: 'panel',
    facts: [
      fact({
        id: 'display.resolution',
        from: ['display'],
        read: snapshot => {
          const size = resolutionOf(snapshot);
          return size && { size, finer: snapshot.finerResolution };
        },
        format: ({ size }) => withUnit(formatSize(size), 'px'),
        brief: ({ size }) => formatSize(size),
        caveat: ({ finer }, { t }) =>
          finer && t('facts.caveat.finerMode', { size: formatSize(finer) }),
      }),
      field(
        'display.diagonal',
        'display',
        'diagonalInches',
        (size, wording) => about(inches(size), wording),
        {
          brief: inches,
          note: 'diagonal',
          whyUnavailable: whyNoPhysicalSize,
        },
      ),
      field(
        'display.ppi',
        'display',
        'pixelsPerInch',
        (ppi, wording) => about(withUnit(Math.round(ppi), 'ppi'), wording),
        { whyUnavailable: whyNoPhysicalSize },
      ),
      fact({
        id: 'display.aspectRatio',
        from: ['display'],
        read: resolutionOf,
        format: formatAspectRatio,
      }),
      field('display.refreshRate', 'display', 'refreshRateHz', hertz),
      field(
        'display.refreshRates',
        'display',
        'refreshRatesHz',
        rates => hertz(rates.join(', ')),
        {
          brief: (rates, { t }) =>
            rates.length > 1
              ? t('facts.brief.upTo', { value: hertz(Math.max(...rates)) })
              : hertz(rates.join()),
        },
      ),
    ],
  },
  {
    id: 'colour',
    facts: [
      field('display.hdr', 'display', 'hdrTypes', (types, { t }) =>
        types.length === 0
          ? t('facts.value.notSupported')
          : types
              .map(
                type => HDR_NAMES[type] ?? t('facts.value.hdrType', { type }),
              )
              .join(', '),
      ),
      field(
        'display.peakLuminance',
        'display',
        'peakLuminance',
        nits => withUnit(Math.round(nits), 'cd/m²'),
        {
          note: 'luminance',
          whyUnavailable: ({ hdrTypes }) =>
            hdrTypes?.length === 0 ? 'noHdr' : null,
        },
      ),
      field('display.wideColor', 'display', 'wideColor', supportedOrNot, {
        minApi: 26,
      }),
    ],
  },
  {
    id: 'settings',
    facts: [
      field(
        'display.brightnessMode',
        'display',
        'brightnessMode',
        (mode, { t }) => t(`facts.value.${mode}`),
      ),
      field(
        'display.timeout',
        'display',
        'screenTimeoutMs',
        (timeoutMs, { t }) =>
          timeoutMs >= NEVER_FROM_MS
            ? t('facts.value.never')
            : formatDuration(timeoutMs, t),
      ),
      field('display.fontScale', 'display', 'fontScale', formatPercent),
      field(
        'display.rotation',
        'display',
        'rotationDegrees',
        degrees => `${degrees}°`,
      ),
    ],
  },
  {
    id: 'layout',
    facts: [
      field('display.density', 'display', 'densityDpi', dpi =>
        withUnit(dpi, 'dpi'),
      ),
      field(
        'display.scale',
        'display',
        'densityDpi',
        dpi => `${trimDecimals(dpi / DPI_PER_SCALE, 3)}×`,
      ),
      field('display.sizeDp', 'display', 'screenDp', size =>
        withUnit(formatSize(size), 'dp'),
      ),
      field('display.window', 'display', 'windowPx', size =>
        withUnit(formatSize(size), 'px'),
      ),
      fact({
        id: 'display.sizeClass',
        from: ['display'],
        read: sizeClassOf,
        format: (sizeClass, { t }) => t(`facts.value.${sizeClass}`),
      }),
      field('display.displays', 'display', 'displayCount', verbatim),
    ],
  },
];
