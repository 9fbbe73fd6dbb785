/** PackageInfo and ApplicationInfo as Android gives them. */
export interface RawApp {
  packageName: string;
  label: string | null;
  versionName: string | null;
  /** Decimal text, because a 64-bit code can pass 2^53. */
  versionCode: string;
  firstInstallTime: number;
  lastUpdateTime: number;
  installer: string | null;
  targetSdkVersion: number | null;
  minSdkVersion: number | null;
}

export interface RawUsage {
  /** One entry for each package in each of Android's yearly buckets. */
  lastUses: { packageName: string; lastTimeUsed: number }[];
  /** Each as "package/class". */
  activities: string[];
  /** Three numbers an event, oldest first: epoch ms, event type, index into `activities`. */
  events: number[];
}

/** Its icon is asked for apart, so that the list need not wait for it. */
export interface InstalledApp {
  packageName: string;
  label: string;
  versionName: string | null;
  versionCode: string;
  /** Both are null for an app that came with the phone and so has no real time. */
  firstInstallAt: number | null;
  lastUpdateAt: number | null;
  installerPackage: string | null;
  targetSdk: number | null;
  minSdk: number | null;
}

export interface AppUsage {
  packageName: string;
  lastUsedAt: number | null;
  foregroundMs24h: number;
}

/** A package that `byPackage` lacks has no recent use. */
export type UsageReport =
  | { status: 'accessOff' | 'unavailable' }
  | { status: 'read'; byPackage: Map<string, AppUsage> };

export const APP_SORTS = ['name', 'lastUpdated', 'lastUsed'] as const;
export type AppSort = (typeof APP_SORTS)[number];

export interface AppsPort {
  listApps(): Promise<RawApp[]>;
  /** Null when the package is gone or has no launcher entry. */
  getApp(packageName: string): Promise<RawApp | null>;
  /** The address of a cached image file. */
  getAppIcon(packageName: string): Promise<string | null>;
  hasUsageAccess(): Promise<boolean>;
  getUsage(eventsFromMs: number, nowMs: number): Promise<RawUsage | null>;
  /** These three resolve false when the phone has nothing to open. */
  launchApp(packageName: string): Promise<boolean>;
  openAppSettings(packageName: string): Promise<boolean>;
  openUsageSettings(): Promise<boolean>;
}
