import { Page } from 'src/components/common';
import { useWording } from 'src/hooks/useWording';

const RecordDetail = () => (
  <Page kind="detail" title={useWording().t('common.settings')}>
    {null}
  </Page>
);

export default RecordDetail;
