import type { DevicePort } from 'src/types/readings';
import { createStore } from 'zustand/vanilla';
import type { Dump } from '../phones/dump';
import type { Phone } from '../phones/phone';

const CHARGER = {
  on: { plugged: 1, status: 2 },
  off: { plugged: 0, status: 3 },
};

export const createDeviceStandIn = (phone: Phone) => {
  const state = createStore(() => ({
    /** Null until the panel or a test touches the charger. */
    charger: null as boolean | null,
    reportedPlugged: false,
    batteryReads: 0,
  }));

  const answer =
    <Raw>(pick: (dump: Dump) => Raw | null | undefined) =>
    async (): Promise<Partial<Raw>> =>
      pick(await phone.read(state.getState().charger)) ?? {};

  const port: DevicePort = {
    getBuild: answer(dump => dump.build),
    getSystem: answer(({ system, storage, files }) => ({
      ...system,
      ...storage,
      mounts: files?.['/proc/self/mounts'],
    })),
    getGraphics: answer(dump => dump.graphics),
    getProcessor: answer(dump => dump.files),
    getCoreClocks: answer(dump => dump.files),
    getStatus: answer(dump => dump.system),
    getDisplay: answer(dump => dump.display),
    getMemory: answer(({ memory, files }) => ({
      ...memory,
      meminfo: files?.['/proc/meminfo'],
    })),
    getStorage: answer(dump => dump.storage),
    getBattery: answer(dump => {
      const { charger, batteryReads } = state.getState();
      const battery = {
        ...dump.battery,
        ...(charger !== null && CHARGER[charger ? 'on' : 'off']),
      };
      state.setState({
        reportedPlugged: !!battery.plugged,
        batteryReads: batteryReads + 1,
      });
      return battery;
    }),
  };

  const setCharger = (charger: boolean): void => state.setState({ charger });
  return { kind: phone.kind, port, state, setCharger };
};
