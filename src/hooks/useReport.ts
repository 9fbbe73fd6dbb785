import { useMemo, useRef } from 'react';
import { translatorFor } from 'src/i18n';
import type { FactId } from 'src/services/device/facts/fact';
import { deviceMonitorOf } from 'src/services/device/monitor';
import { createReporter, type ReportScope } from 'src/services/device/report';
import type { Language } from 'src/types/preferences';
import { usePlatform } from './usePlatform';
import { useWording } from './useWording';

interface ReportActions {
  /** Rejects when the share sheet cannot open. */
  share(scope: ReportScope, language?: Language): Promise<void>;
  copy(scope: ReportScope, language?: Language): Promise<void>;
  copyRow(id: FactId): void;
}

export const useReport = (): ReportActions => {
  const platform = usePlatform();
  const { language: appLanguage } = useWording();
  const preparing = useRef(false);

  return useMemo(() => {
    const { store, poll } = deviceMonitorOf(platform);
    const reporterIn = (language: Language) =>
      createReporter(store.getState(), language, platform.app.version);
    // A report made while a source is still loading would call its facts unavailable.
    const freshText = (scope: ReportScope, language: Language) =>
      poll().then(() => reporterIn(language).textOf(scope));
    return {
      share: async (scope, language = appLanguage) => {
        if (preparing.current) return;
        preparing.current = true;
        const text = await freshText(scope, language);
        preparing.current = false;
        await platform.sharing.shareText(
          translatorFor(language).t('device.share.title'),
          text,
        );
      },
      copy: async (scope, language = appLanguage) =>
        platform.clipboard.copy(await freshText(scope, language)),
      copyRow: id => platform.clipboard.copy(reporterIn(appLanguage).rowOf(id)),
    };
  }, [platform, appLanguage]);
};
