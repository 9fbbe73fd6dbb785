import { useStore } from 'zustand';
import type { StandIns } from '../platform';
import Choice from './Choice';
import Toggle from './Toggle';

const BEHAVIOURS = {
  success: 'Success',
  slow: 'Slow',
  unreachable: 'Unreachable',
  refusing: 'Refusing',
};

const BillingControls = ({ standIns: { billing } }: { standIns: StandIns }) => {
  const store = useStore(billing.state);
  return (
    <fieldset>
      <legend>Billing</legend>
      <Choice
        label="Store answers"
        choices={BEHAVIOURS}
        value={store.behaviour}
        onChange={behaviour => billing.state.setState({ behaviour })}
      />
      <Toggle
        label="Bought earlier"
        checked={store.owned}
        onChange={owned => billing.state.setState({ owned })}
      />
    </fieldset>
  );
};

export default BillingControls;
