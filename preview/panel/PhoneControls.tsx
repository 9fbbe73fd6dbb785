import { useStore } from 'zustand';
import type { StandIns } from '../platform';
import Toggle from './Toggle';

const PhoneControls = ({ standIns: { lifecycle } }: { standIns: StandIns }) => {
  const { foreground } = useStore(lifecycle.state);
  return (
    <fieldset>
      <legend>Phone</legend>
      <Toggle
        label="App in background"
        checked={!foreground}
        onChange={hidden => lifecycle.setForeground(!hidden)}
      />
    </fieldset>
  );
};

export default PhoneControls;
