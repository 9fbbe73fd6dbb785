import { usePlatform } from 'src/hooks/usePlatform';
import { useWording } from 'src/hooks/useWording';
import Notice from '../Notice';
import { toastUnlessOpened } from '../Toaster/unlessOpened';

const UsageAccessNotice = () => {
  const { t } = useWording();
  const { apps } = usePlatform();
  return (
    <Notice
      text={t('apps.access.why')}
      action={{
        label: t('apps.access.grant'),
        onPress: () =>
          toastUnlessOpened(apps.openUsageSettings(), t('apps.access.noPage')),
      }}
    />
  );
};

export default UsageAccessNotice;
