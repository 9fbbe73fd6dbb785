import type { CurrentUnit, DeviceSnapshot } from 'src/types/device';
import type { DevicePort } from 'src/types/readings';
import { normaliseBattery, proveCurrentUnit } from './normalise/battery';
import { normaliseBuild } from './normalise/build';
import { normaliseDisplay } from './normalise/display';
import { normaliseMemory } from './normalise/memory';
import { normaliseClocks, normaliseProcessor } from './normalise/processor';
import { normaliseStorage } from './normalise/storage';
import {
  normaliseGraphics,
  normaliseStatus,
  normaliseSystem,
} from './normalise/system';

/** What a source remembers from earlier readings. */
export interface Recall {
  snapshot(): DeviceSnapshot;
  currentUnit(): CurrentUnit;
  rememberCurrentUnit(unit: CurrentUnit): void;
}

interface Source {
  read(port: DevicePort, recall: Recall): Promise<Partial<DeviceSnapshot>>;
  /** Its fields when nothing could be read. */
  blank: Partial<DeviceSnapshot>;
  /** Whether it must be read again although it has answered. */
  isStale(snapshot: DeviceSnapshot): boolean;
}

const always = (): boolean => true;
const never = (): boolean => false;

const plain = <Raw, Fields>(
  ask: (port: DevicePort) => Promise<Raw>,
  normalise: (raw: Raw) => Fields,
  isStale: () => boolean,
) => ({
  read: async (port: DevicePort) => normalise(await ask(port)),
  blank: normalise({} as Raw),
  isStale,
});

/** Each source is one call to the phone, and fails alone. */
export const SOURCES = {
  build: plain(port => port.getBuild(), normaliseBuild, never),
  system: plain(port => port.getSystem(), normaliseSystem, never),
  graphics: plain(port => port.getGraphics(), normaliseGraphics, never),
  clocks: plain(port => port.getCoreClocks(), normaliseClocks, always),
  status: plain(port => port.getStatus(), normaliseStatus, always),
  display: plain(port => port.getDisplay(), normaliseDisplay, always),
  memory: plain(port => port.getMemory(), normaliseMemory, always),
  storage: plain(port => port.getStorage(), normaliseStorage, always),
  processor: {
    read: async (port, recall) =>
      normaliseProcessor(await port.getProcessor(), recall.snapshot()),
    blank: normaliseProcessor({}),
    // The kernel describes only running cores, so one that wakes later is worth another read.
    isStale: ({ onlineCores, describedCores }) =>
      !!describedCores &&
      !!onlineCores?.some(core => !describedCores.includes(core)),
  },
  battery: {
    read: async (port, recall) => {
      const raw = await port.getBattery();
      const unit = proveCurrentUnit(raw, recall.currentUnit());
      if (unit !== recall.currentUnit()) recall.rememberCurrentUnit(unit);
      return normaliseBattery(raw, unit);
    },
    blank: normaliseBattery({}, 'unknown'),
    isStale: always,
  },
} satisfies Record<string, Source>;

export type SourceName = keyof typeof SOURCES;
export const SOURCE_NAMES = Object.keys(SOURCES) as SourceName[];

export const blankSnapshot = (capturedAt: number): DeviceSnapshot =>
  Object.assign(
    { capturedAt },
    ...SOURCE_NAMES.map(name => SOURCES[name].blank),
  );
