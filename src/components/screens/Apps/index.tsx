import { Page } from 'src/components/common';
import { useWording } from 'src/hooks/useWording';

const Apps = () => (
  <Page kind="tab" title={useWording().t('common.tabs.Apps')}>
    {null}
  </Page>
);

export default Apps;
