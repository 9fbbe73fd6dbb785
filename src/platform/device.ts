import DeviceInfo from 'react-native-device-info';
import type { DevicePort, RawBuild } from 'src/types/readings';
import DeviceBridge from './specs/NativeDeviceBridge';

const LIBRARY_FIELDS: {
  [Name in keyof RawBuild]: () => RawBuild[Name] | Promise<RawBuild[Name]>;
} = {
  MANUFACTURER: DeviceInfo.getManufacturer,
  BRAND: DeviceInfo.getBrand,
  MODEL: DeviceInfo.getModel,
  // Despite its name, this is Build.BOARD and identifies nobody.
  BOARD: DeviceInfo.getDeviceId,
  DEVICE: DeviceInfo.getDevice,
  HARDWARE: DeviceInfo.getHardware,
  BOOTLOADER: DeviceInfo.getBootloader,
  ID: DeviceInfo.getBuildId,
  DISPLAY: DeviceInfo.getDisplay,
  FINGERPRINT: DeviceInfo.getFingerprint,
  TYPE: DeviceInfo.getType,
  TAGS: DeviceInfo.getTags,
  RELEASE: DeviceInfo.getSystemVersion,
  CODENAME: DeviceInfo.getCodename,
  INCREMENTAL: DeviceInfo.getIncremental,
  SDK_INT: DeviceInfo.getApiLevel,
  SECURITY_PATCH: DeviceInfo.getSecurityPatch,
  SUPPORTED_ABIS: DeviceInfo.supportedAbis,
  SUPPORTED_32_BIT_ABIS: DeviceInfo.supported32BitAbis,
};

/** A getter that fails costs only its own field. */
const getBuild = async (): Promise<RawBuild> => {
  const parts = await Promise.allSettled([
    DeviceBridge.getBuildExtras(),
    ...Object.entries(LIBRARY_FIELDS).map(async ([name, read]) => ({
      [name]: await read(),
    })),
  ]);
  return Object.assign(
    {},
    ...parts.map(part => (part.status === 'fulfilled' ? part.value : {})),
  );
};

export const device: DevicePort = {
  getBuild,
  getSystem: () => DeviceBridge.getSystem(),
  getGraphics: () => DeviceBridge.getGraphics(),
  getProcessor: () => DeviceBridge.getProcessor(),
  getCoreClocks: () => DeviceBridge.getCoreClocks(),
  getStatus: () => DeviceBridge.getStatus(),
  getDisplay: () => DeviceBridge.getDisplay(),
  getMemory: () => DeviceBridge.getMemory(),
  getStorage: () => DeviceBridge.getStorage(),
  getBattery: () => DeviceBridge.getBattery(),
};
