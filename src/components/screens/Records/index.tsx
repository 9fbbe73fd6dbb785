import { Page } from 'src/components/common';
import { useWording } from 'src/hooks/useWording';

const Records = () => (
  <Page kind="tab" title={useWording().t('common.tabs.Records')}>
    {null}
  </Page>
);

export default Records;
