import type { DevicePort } from 'src/types/readings';
import type { Phone } from '../phones/phone';

export const createDeviceStandIn = (_phone: Phone) => ({
  port: {} as DevicePort,
});
