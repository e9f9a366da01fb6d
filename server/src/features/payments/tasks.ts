import type { Provider } from '@treejobs/domain/payments/subscriptions';
import type { TaskHandlers } from '../../platform/tasks/runner';
import type { Services } from '../../services';
import { settingsOf } from './adapters';
import { findMissedPayments } from './reconcile';
import { refreshSubscription, type SubscriptionKey } from './refresh';
import { connectStripe } from './stripe/client';
import { closeCustomer } from './stripe/customers';

export interface PaymentTasks {
  refreshSubscription: SubscriptionKey;
  findMissedPayments: { provider: Provider };
  closeStripeCustomer: { customerId: string };
}

export function paymentTasks(services: Services): TaskHandlers<keyof PaymentTasks> {
  return {
    refreshSubscription: async (key) => void (await refreshSubscription(services, key)),
    findMissedPayments: ({ provider }) => findMissedPayments(services, provider),
    async closeStripeCustomer({ customerId }) {
      await closeCustomer(
        services.db,
        await connectStripe(settingsOf(services.config, 'stripe')),
        customerId,
      );
    },
  };
}
