export interface RawApp {
  packageName: string;
}

export interface RawUsage {
  events: unknown[];
}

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
