import type { Dump } from './dump';

/** Three sample phones, a dump file, or the computer that serves the preview. */
export type PhoneKind = 'flagship' | 'old' | 'bare' | 'dump' | 'computer';

export interface Phone {
  kind: PhoneKind;
  /** Its readings at this moment. `plugged` is null until the panel's charger is touched. */
  read(plugged: boolean | null): Dump | Promise<Dump>;
}

export const phoneFromDump = (dump: Dump): Phone => ({
  kind: 'dump',
  read: () => dump,
});
