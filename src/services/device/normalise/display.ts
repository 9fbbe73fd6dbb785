import type { DisplayFields, Size } from 'src/types/device';
import type { RawDisplay } from 'src/types/readings';
import { distinct, named, nonEmpty, within } from './values';

export const DPI_PER_SCALE = 160;

const sizeOf = (
  rawWidth: RawDisplay['width'],
  rawHeight: RawDisplay['height'],
): Size | null => {
  const width = within(rawWidth, 1, 100_000);
  const height = within(rawHeight, 1, 100_000);
  return width === null || height === null ? null : { width, height };
};

const shortSideOf = ({ width, height }: Size): number =>
  Math.min(width, height);
const areaOf = ({ width, height }: Size): number => width * height;

export const inDp = ({ width, height }: Size, densityDpi: number): Size => ({
  width: Math.round((width * DPI_PER_SCALE) / densityDpi),
  height: Math.round((height * DPI_PER_SCALE) / densityDpi),
});

const hertzOf = (raw: RawDisplay['refreshRate']): number | null =>
  within(Math.round(raw ?? 0), 1, 1000);

/** Makers fill in xdpi and ydpi themselves, so they must describe a screen that could exist. */
const diagonalOf = (
  panel: Size,
  raw: RawDisplay,
  densityDpi: number | null,
): number | null => {
  const xdpi = within(raw.xdpi, 70, 1000);
  const ydpi = within(raw.ydpi, 70, 1000);
  if (xdpi === null || ydpi === null) return null;
  const squarePixels = within(xdpi / ydpi, 0.9, 1.1) !== null;
  const nearDensity =
    densityDpi === null || within(xdpi / densityDpi, 0.5, 2) !== null;
  return squarePixels && nearDensity
    ? within(Math.hypot(panel.width / xdpi, panel.height / ydpi), 2, 20)
    : null;
};

/** Some phones also list modes of the same width with another height, which are not finer. */
const finerThan = (panel: Size, raw: RawDisplay): Size | null =>
  distinct((raw.modes ?? []).map(mode => sizeOf(mode.width, mode.height)))
    .filter(size => shortSideOf(size) > shortSideOf(panel))
    .sort((a, b) => areaOf(b) - areaOf(a))[0] ?? null;

export const normaliseDisplay = (raw: RawDisplay): DisplayFields => {
  const panel = sizeOf(raw.width, raw.height);
  const drawn = sizeOf(raw.logicalWidth, raw.logicalHeight) ?? panel;
  const densityDpi = within(raw.densityDpi, 40, 2000);
  // On a scaled screen, xdpi counts the panel's pixels on some phones and the drawn ones on others.
  const screenScaled =
    panel && drawn && shortSideOf(panel) !== shortSideOf(drawn);
  const diagonalInches =
    panel && !screenScaled ? diagonalOf(panel, raw, densityDpi) : null;
  const hdrTypes = raw.hdrTypes
    ? distinct(raw.hdrTypes.map(type => within(type, 1)))
    : null;
  const rates = distinct(
    (raw.modes ?? []).map(mode => hertzOf(mode.refreshRate)),
  );
  return {
    screenWidthPx: panel?.width ?? null,
    screenHeightPx: panel?.height ?? null,
    finerResolution: panel && finerThan(panel, raw),
    screenScaled,
    screenDp: drawn && densityDpi ? inDp(drawn, densityDpi) : null,
    windowPx: sizeOf(raw.windowWidth, raw.windowHeight),
    densityDpi,
    diagonalInches,
    pixelsPerInch:
      panel &&
      diagonalInches &&
      Math.hypot(panel.width, panel.height) / diagonalInches,
    refreshRateHz: hertzOf(raw.refreshRate),
    refreshRatesHz: nonEmpty(rates.sort((a, b) => a - b)),
    hdrTypes,
    // A display without HDR reports a made-up default.
    peakLuminance: hdrTypes?.length
      ? within(raw.maxLuminance, 1, 20_000)
      : null,
    wideColor: raw.wideColorGamut ?? null,
    rotationDegrees: named([0, 90, 180, 270], raw.rotation),
    brightnessMode: named(['manual', 'automatic'] as const, raw.brightnessMode),
    screenTimeoutMs: within(raw.screenOffTimeout, 1),
    fontScale: within(raw.fontScale, 0.1, 10),
    displayCount: within(raw.displayCount, 1),
  };
};
