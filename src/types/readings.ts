/**
 * What Android answers, before any cleaning: sentinels, "unknown" and raw file
 * text included. A field that could not be read is null or absent.
 */
type Raw<Fields> = { [Name in keyof Fields]?: Fields[Name] | null };

/** `Build` and `Build.VERSION` fields, by their Android names. */
export type RawBuild = Raw<{
  MANUFACTURER: string;
  BRAND: string;
  MODEL: string;
  BOARD: string;
  DEVICE: string;
  HARDWARE: string;
  BOOTLOADER: string;
  ID: string;
  DISPLAY: string;
  FINGERPRINT: string;
  TYPE: string;
  TAGS: string;
  RELEASE: string;
  CODENAME: string;
  INCREMENTAL: string;
  SDK_INT: number;
  SECURITY_PATCH: string;
  SUPPORTED_ABIS: string[];
  SUPPORTED_32_BIT_ABIS: string[];
  TIME: number;
  SOC_MANUFACTURER: string;
  SOC_MODEL: string;
  SKU: string;
  ODM_SKU: string;
  MEDIA_PERFORMANCE_CLASS: number;
}>;

/** Text of /proc and /sys files, by path. */
export type RawFiles = Record<string, string | null | undefined>;

export type RawSystem = Raw<{
  kernelRelease: string;
  vmVersion: string;
  pageSize: number;
  /** StorageStatsManager's size of the internal storage. */
  deviceTotal: number;
  emulated: boolean;
  encryptionStatus: number;
  mounts: string;
}>;

export type RawGraphics = Raw<{
  renderer: string;
  glEsVersion: number;
  /** 0 when the phone lists no Vulkan feature. */
  vulkanVersion: number;
}>;

export type RawStatus = Raw<{
  elapsedRealtime: number;
  uptimeMillis: number;
  radioVersion: string;
  languageTag: string;
  timeZoneId: string;
  timeZoneOffset: number;
  thermalStatus: number;
}>;

export type RawDisplayMode = Raw<{
  width: number;
  height: number;
  refreshRate: number;
}>;

export type RawDisplay = RawDisplayMode &
  Raw<{
    modes: RawDisplayMode[];
    densityDpi: number;
    xdpi: number;
    ydpi: number;
    /** The size that the screen is drawn at, which a setting may scale down. */
    logicalWidth: number;
    logicalHeight: number;
    windowWidth: number;
    windowHeight: number;
    hdrTypes: number[];
    maxLuminance: number;
    wideColorGamut: boolean;
    rotation: number;
    brightnessMode: number;
    screenOffTimeout: number;
    fontScale: number;
    displayCount: number;
  }>;

export type RawMemory = Raw<{
  totalMem: number;
  availMem: number;
  advertisedMem: number;
  threshold: number;
  lowMemory: boolean;
  lowRamDevice: boolean;
  memoryClass: number;
  meminfo: string;
}>;

export type RawVolume = Raw<{
  description: string;
  state: string;
  total: number;
  available: number;
}>;

export type RawStorage = Raw<{
  dataTotal: number;
  dataAvailable: number;
  /** Removable volumes only. */
  volumes: RawVolume[];
}>;

export type RawBattery = Raw<{
  level: number;
  scale: number;
  status: number;
  plugged: number;
  present: boolean;
  temperature: number;
  voltage: number;
  health: number;
  technology: string;
  cycleCount: number;
  batteryLow: boolean;
  currentNow: number;
  currentAverage: number;
  chargeCounter: number;
  chargeTimeRemaining: number;
  powerSaveMode: boolean;
}>;

export interface DevicePort {
  getBuild(): Promise<RawBuild>;
  getSystem(): Promise<RawSystem>;
  getGraphics(): Promise<RawGraphics>;
  /** cpuinfo, the core lists and each core's clock limits. */
  getProcessor(): Promise<RawFiles>;
  /** The online list and each core's current clock and governor. */
  getCoreClocks(): Promise<RawFiles>;
  getStatus(): Promise<RawStatus>;
  getDisplay(): Promise<RawDisplay>;
  getMemory(): Promise<RawMemory>;
  getStorage(): Promise<RawStorage>;
  getBattery(): Promise<RawBattery>;
}
