import type { SensorsPort } from 'src/types/sensors';
import type { PhoneKind } from '../phones/phone';
import type { LifecycleStandIn } from './lifecycle';

export const createSensorsStandIn = (
  _kind: PhoneKind,
  _lifecycle: LifecycleStandIn,
) => ({ port: {} as SensorsPort });
