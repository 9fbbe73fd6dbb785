import { Page } from 'src/components/common';
import { useWording } from 'src/hooks/useWording';

const Device = () => (
  <Page kind="tab" title={useWording().t('common.tabs.Device')}>
    {null}
  </Page>
);

export default Device;
