import type { StandIns } from '../platform';

const AppsControls = (_props: { standIns: StandIns }) => null;

export default AppsControls;
