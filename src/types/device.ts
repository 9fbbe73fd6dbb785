export const HARDWARE_CATEGORIES = [
  'device',
  'display',
  'memory',
  'storage',
  'battery',
] as const;
export const CATEGORIES = ['os', ...HARDWARE_CATEGORIES] as const;

export type HardwareCategory = (typeof HARDWARE_CATEGORIES)[number];
export type Category = (typeof CATEGORIES)[number];

/** Null wherever the phone gave no value that can be trusted. */
type Known<Fields> = { [Name in keyof Fields]: Fields[Name] | null };

export interface Size {
  width: number;
  height: number;
}

export type BuildFields = Known<{
  manufacturer: string;
  brand: string;
  model: string;
  board: string;
  deviceCodename: string;
  hardware: string;
  sku: string;
  socManufacturer: string;
  socModel: string;
  cpuAbis: string[];
  runs32Bit: boolean;
  osVersion: string;
  apiLevel: number;
  buildId: string;
  /** YYYY-MM-DD: a calendar day, not an instant. */
  securityPatch: string;
  buildNumber: string;
  incremental: string;
  fingerprint: string;
  builtAt: number;
  buildType: string;
  buildTags: string;
  osCodename: string;
  bootloader: string;
  performanceClass: number;
}>;

export type SystemFields = Known<{
  kernel: string;
  runtimeVersion: string;
  pageSizeBytes: number;
  deviceStorageBytes: number;
  storageEmulated: boolean;
  encryption:
    'unsupported' | 'off' | 'activating' | 'on' | 'defaultKey' | 'perUser';
  fileSystem: string;
}>;

export type GraphicsFields = Known<{
  gpu: string;
  openGlVersion: string;
  /** False when the phone has no Vulkan. */
  vulkanVersion: string | false;
}>;

export type Core = { index: number } & Known<{
  design: string;
  minKHz: number;
  maxKHz: number;
}>;

export type ProcessorFields = Known<{
  cpuCores: number;
  cores: Core[];
  /** The cores that were running, and so described, when the processor was read. */
  describedCores: number[];
  kernelChipName: string;
  cpuFeatures: string[];
}>;

export type ClockFields = Known<{
  onlineCores: number[];
  clockKHzByCore: Record<number, number>;
  governors: string[];
}>;

export type StatusFields = Known<{
  uptimeMs: number;
  deepSleepMs: number;
  baseband: string;
  languageTag: string;
  timeZoneId: string;
  timeZoneOffsetMs: number;
  thermal:
    | 'none'
    | 'light'
    | 'moderate'
    | 'severe'
    | 'critical'
    | 'emergency'
    | 'shutdown';
}>;

export type DisplayFields = Known<{
  screenWidthPx: number;
  screenHeightPx: number;
  /** A finer mode than the one in use, if the panel has one. */
  finerResolution: Size;
  screenScaled: boolean;
  screenDp: Size;
  windowPx: Size;
  densityDpi: number;
  diagonalInches: number;
  pixelsPerInch: number;
  refreshRateHz: number;
  refreshRatesHz: number[];
  hdrTypes: number[];
  peakLuminance: number;
  wideColor: boolean;
  rotationDegrees: number;
  brightnessMode: 'manual' | 'automatic';
  screenTimeoutMs: number;
  fontScale: number;
  displayCount: number;
}>;

export interface Usage {
  usedBytes: number;
  totalBytes: number;
}

export type MemoryFields = Known<{
  totalRamBytes: number;
  availRamBytes: number;
  advertisedRamBytes: number;
  cachedRamBytes: number;
  swap: Usage;
  lowMemoryThresholdBytes: number;
  lowMemory: boolean;
  lowRamDevice: boolean;
  heapLimitBytes: number;
}>;

export type Volume = { mounted: boolean } & Known<{
  name: string;
  usage: Usage;
}>;

export type StorageFields = Known<{
  totalStorageBytes: number;
  freeStorageBytes: number;
  volumes: Volume[];
}>;

export type ChargingState =
  'charging' | 'discharging' | 'full' | 'notCharging' | 'unknown';
export type CurrentUnit = 'unknown' | 'milliamps' | 'microamps';

/** In milli-units when `unitKnown`; otherwise the phone's own number. */
export interface BatteryAmount {
  amount: number;
  unitKnown: boolean;
}

export type BatteryFields = { chargingState: ChargingState } & Known<{
  batteryPresent: boolean;
  batteryPct: number;
  powerSource: 'ac' | 'usb' | 'wireless' | 'dock' | 'none';
  batteryTempC: number;
  batteryVoltage: { volts: number; wholeVolts: boolean };
  batteryCurrent: BatteryAmount;
  batteryAverageCurrent: BatteryAmount;
  batteryCharge: BatteryAmount;
  batteryHealth:
    'good' | 'overheat' | 'dead' | 'overVoltage' | 'failure' | 'cold';
  batteryTechnology: string;
  batteryCycles: number;
  timeToFullMs: number;
  batteryLow: boolean;
  batterySaver: boolean;
}>;

export type DeviceSnapshot = BuildFields &
  SystemFields &
  GraphicsFields &
  ProcessorFields &
  ClockFields &
  StatusFields &
  DisplayFields &
  MemoryFields &
  StorageFields &
  BatteryFields & { capturedAt: number };

export interface TrendPoint {
  atMs: number;
  value: number;
}
