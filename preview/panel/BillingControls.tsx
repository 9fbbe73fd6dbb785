import type { StandIns } from '../platform';

const BillingControls = (_props: { standIns: StandIns }) => null;

export default BillingControls;
