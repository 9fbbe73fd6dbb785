import type { AppsPort, RawApp } from 'src/types/apps';
import type { Platform } from 'src/types/platform';
import { createStore } from 'zustand/vanilla';
import { manyApps, ownApp, SAMPLE_APPS } from '../apps/sampleApps';
import { sampleIcon } from '../apps/sampleIcon';
import { sampleUsage } from '../apps/sampleUsage';
import type { PhoneKind } from '../phones/phone';
import type { LifecycleStandIn } from './lifecycle';

const OTHER_APPS = {
  sample: () => SAMPLE_APPS,
  many: () => manyApps(4999),
  withheld: () => [],
};

export type AppSet = keyof typeof OTHER_APPS;

interface AppsState {
  set: AppSet;
  installed: RawApp[];
  usageAccess: boolean;
  hasSettingsPages: boolean;
  opened: {
    page: 'app' | 'appInfo' | 'usageAccess';
    packageName?: string;
  } | null;
}

export const createAppsStandIn = (
  kind: PhoneKind,
  lifecycle: LifecycleStandIn,
  self: Platform['app'],
) => {
  const bare = kind === 'bare';
  const startedMs = Date.now();
  const withSet = (set: AppSet) => ({
    set,
    installed: [...OTHER_APPS[set](), ownApp(self)],
  });
  const state = createStore<AppsState>(() => ({
    ...withSet(bare ? 'withheld' : 'sample'),
    usageAccess: false,
    hasSettingsPages: !bare,
    opened: null,
  }));
  const now = state.getState;

  const find = (packageName: string): RawApp | null =>
    now().installed.find(app => app.packageName === packageName) ?? null;
  const openIf = async (possible: boolean, opened: AppsState['opened']) => {
    if (possible) state.setState({ opened });
    return possible;
  };

  const port: AppsPort = {
    listApps: async () => now().installed,
    getApp: async packageName => find(packageName),
    getAppIcon: async packageName => {
      const app = find(packageName);
      return app && sampleIcon(app);
    },
    hasUsageAccess: async () => now().usageAccess,
    getUsage: async eventsFromMs => {
      if (bare) return null;
      // Without access Android answers as if nothing had been used.
      const used = now().usageAccess ? OTHER_APPS[now().set]() : [];
      return sampleUsage(used, startedMs, eventsFromMs);
    },
    launchApp: packageName =>
      openIf(find(packageName) !== null, { page: 'app', packageName }),
    openAppSettings: packageName =>
      openIf(now().hasSettingsPages && find(packageName) !== null, {
        page: 'appInfo',
        packageName,
      }),
    openUsageSettings: () =>
      openIf(now().hasSettingsPages, { page: 'usageAccess' }),
  };

  /** On a phone these are changed in system settings, so the app is left and then resumed. */
  const changeWhileAway = (change: Partial<AppsState>): void => {
    const wasForeground = lifecycle.port.isForeground();
    lifecycle.setForeground(false);
    state.setState(change);
    lifecycle.setForeground(wasForeground);
  };

  return {
    port,
    state,
    setUsageAccess: (usageAccess: boolean) => changeWhileAway({ usageAccess }),
    loadSet: (set: AppSet) => changeWhileAway(withSet(set)),
    uninstall: (packageName: string) =>
      changeWhileAway({
        installed: now().installed.filter(
          app => app.packageName !== packageName,
        ),
      }),
  };
};
