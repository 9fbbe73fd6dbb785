import { createLocalBilling } from 'src/services/billing/localBilling';

export const createBillingStandIn = () => ({ port: createLocalBilling() });
