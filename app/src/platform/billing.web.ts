import type { Billing } from './billing-types';

export const billing: Billing = {
  provider: 'stripe',
  howToCancel: 'at any time under Manage plan',
  async buy(api, { tier, period, returnTo }) {
    location.assign((await api('POST /payments/checkout', { body: { tier, period, returnTo } })).url);
    return 'left';
  },
  async manage(api) {
    location.assign((await api('POST /payments/portal')).url);
  },
};
