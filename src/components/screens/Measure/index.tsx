import { Page } from 'src/components/common';
import { useWording } from 'src/hooks/useWording';

const Measure = () => (
  <Page kind="tab" title={useWording().t('common.tabs.Measure')}>
    {null}
  </Page>
);

export default Measure;
