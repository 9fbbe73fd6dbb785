import { deviceMonitorOf, type DeviceState } from 'src/services/device/monitor';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { usePlatform } from './usePlatform';

/** Renders again only when the selected value, or one of its own fields, changes. */
export const useDevice = <Selected>(
  select: (state: DeviceState) => Selected,
): Selected =>
  useStore(deviceMonitorOf(usePlatform()).store, useShallow(select));
