import { FACT_IDS } from 'src/services/device/catalogue';
import { deviceMonitorOf } from 'src/services/device/monitor';
import { createReporter } from 'src/services/device/report';
import { version } from '../../package.json';
import type { Dump } from '../phones/dump';
import { phoneFromDump } from '../phones/phone';
import { createDeviceStandIn } from '../platform/device';

const NO_STORAGE = { get: () => null, set: () => {}, remove: () => {} };

/** Puts a dump through the app's own monitor and report, as a phone that it has never seen. */
export const reportDump = async (dump: Dump) => {
  const { store, poll } = deviceMonitorOf({
    device: createDeviceStandIn(phoneFromDump(dump)).port,
    keyValue: NO_STORAGE,
    clock: Date,
  });
  await poll();
  const state = store.getState();
  const { valueOf, textOf } = createReporter(state, 'en', version);
  return {
    snapshot: {
      ...state.snapshot,
      capturedAt: new Date(state.snapshot.capturedAt).toISOString(),
    },
    facts: Object.fromEntries(FACT_IDS.map(id => [id, valueOf(id)])),
    text: textOf('whole'),
  };
};
