import type { InstalledApp, RawApp } from 'src/types/apps';

/** System images stamp their files 2009-01-01, which some makers shift by their time zone. */
const FIRST_REAL_TIME_MS = Date.UTC(2009, 0, 2);

export const realTimeOrNull = (epochMs: number): number | null =>
  epochMs >= FIRST_REAL_TIME_MS ? epochMs : null;

export const oneLine = (text: string): string =>
  text.replace(/\s+/g, ' ').trim();

const levelOrNull = (level: number | null): number | null =>
  level !== null && level > 0 ? level : null;

export const toInstalledApp = (raw: RawApp): InstalledApp => ({
  packageName: raw.packageName,
  label: oneLine(raw.label ?? '') || raw.packageName,
  versionName: raw.versionName?.trim() || null,
  versionCode: raw.versionCode,
  firstInstallAt: realTimeOrNull(raw.firstInstallTime),
  lastUpdateAt: realTimeOrNull(raw.lastUpdateTime),
  installerPackage: raw.installer || null,
  targetSdk: levelOrNull(raw.targetSdkVersion),
  minSdk: levelOrNull(raw.minSdkVersion),
});
