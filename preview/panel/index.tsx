import type { StandIns } from '../platform';
import AppsControls from './AppsControls';
import BillingControls from './BillingControls';
import PhoneControls from './PhoneControls';
import StorageControls from './StorageControls';

const Panel = ({ standIns }: { standIns: StandIns }) => (
  <>
    <h1>Preview controls</h1>
    <p>These play the part of Android. They are not in the app.</p>
    <PhoneControls standIns={standIns} />
    <AppsControls standIns={standIns} />
    <StorageControls standIns={standIns} />
    <BillingControls standIns={standIns} />
  </>
);

export default Panel;
