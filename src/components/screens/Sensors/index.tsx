import { Page } from 'src/components/common';
import { useWording } from 'src/hooks/useWording';

const Sensors = () => (
  <Page kind="tab" title={useWording().t('common.tabs.Sensors')}>
    {null}
  </Page>
);

export default Sensors;
