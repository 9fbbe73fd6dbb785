import { createLocalBilling } from 'src/services/billing/localBilling';

export const createBillingStandIn = () => {
  const { state, ...port } = createLocalBilling();
  return { port, state };
};
