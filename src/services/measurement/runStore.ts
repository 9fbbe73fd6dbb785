import type { Platform } from 'src/types/platform';
import { oncePer } from 'src/utils/oncePer';
import { createStore } from 'zustand/vanilla';
import { UNCHECKED, type RunState } from './runState';

/** Apart from the controller, so that asking whether a run is under way opens no database. */
export const runStoreOf = oncePer((_platform: Platform) =>
  createStore<RunState>(() => UNCHECKED),
);
