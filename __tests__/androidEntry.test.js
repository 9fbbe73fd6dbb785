import { act, render } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { SAMPLE_PHONES } from '../preview/phones/samples';
import { press } from './fixtures/renderApp';
import { startPhone } from './fixtures/standIns';

const mockBridge = {};
jest.mock('src/platform/specs/NativeDeviceBridge', () => ({
  __esModule: true,
  default: mockBridge,
}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => false,
  unlink: async () => {},
}));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(async () => ({})) },
}));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

/** Answers under the names that react-native-device-info's own JavaScript asks for. */
const nativeDeviceInfo = build => ({
  brand: build.BRAND,
  model: build.MODEL,
  deviceId: build.BOARD,
  systemVersion: build.RELEASE,
  bundleId: 'com.devicesensorinspector',
  appVersion: '1.0.0',
  addListener() {},
  removeListeners() {},
  getSystemManufacturer: async () => build.MANUFACTURER,
  getApiLevel: async () => build.SDK_INT,
  getBuildId: async () => build.ID,
  getSecurityPatch: async () => build.SECURITY_PATCH,
  getSupportedAbis: async () => build.SUPPORTED_ABIS,
});

test('index.js mounts the app on the Android adapters, and shares its report', async () => {
  const { platform } = startPhone();
  const { build } = SAMPLE_PHONES.flagship.read(null);
  NativeModules.RNDeviceInfo = nativeDeviceInfo(build);
  Object.assign(mockBridge, platform.device, platform.apps, {
    getSystemLanguage: () => 'en-US',
    getBuildExtras: async () => ({ SOC_MODEL: build.SOC_MODEL }),
  });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [name, provide] = register.mock.calls[0];
  const Root = provide();
  render(<Root />);
  await act(async () => {});
  await press('button', 'Share');

  expect(name).toBe('Inspector');
  const { message } =
    require('react-native-share').default.open.mock.calls[0][0];
  for (const row of [
    'Manufacturer: Sample',
    'Board: pineapple',
    'Security patch: 2026-12-01',
    'Chip: SM8650',
    'Level: 78%',
    'Bootloader: Unavailable',
  ]) {
    expect(message).toContain(row);
  }
});
