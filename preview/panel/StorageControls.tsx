import type { StandIns } from '../platform';

const StorageControls = (_props: { standIns: StandIns }) => null;

export default StorageControls;
