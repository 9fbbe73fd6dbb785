import { configStoreOf } from 'src/services/measurement/measureConfig';
import type { MeasureConfig } from 'src/types/sensors';
import { useStore } from 'zustand';
import { usePlatform } from './usePlatform';

export const useMeasureConfig = <Field extends keyof MeasureConfig>(
  field: Field,
): MeasureConfig[Field] =>
  useStore(configStoreOf(usePlatform()), config => config[field]);
