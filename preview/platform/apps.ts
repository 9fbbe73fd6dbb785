import type { AppsPort } from 'src/types/apps';
import type { Platform } from 'src/types/platform';
import type { PhoneKind } from '../phones/phone';
import type { LifecycleStandIn } from './lifecycle';

export const createAppsStandIn = (
  _kind: PhoneKind,
  _lifecycle: LifecycleStandIn,
  _self: Platform['app'],
) => ({ port: {} as AppsPort });
