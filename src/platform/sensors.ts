import type { SensorsPort } from 'src/types/sensors';
import DeviceBridge from './specs/NativeDeviceBridge';

export const sensors: SensorsPort = DeviceBridge;
