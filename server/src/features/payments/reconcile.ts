import type { Provider } from '@treejobs/domain/payments/subscriptions';
import { DAY_MS } from '../../platform/clock';
import { enqueue } from '../../platform/tasks/queue';
import type { Services } from '../../services';
import { adapterFor, providersOf } from './adapters';

/** A store subscription can come back under its old reference, and a refund can be reversed. */
const WATCH_ENDED_MS = 30 * DAY_MS;
/** Longer than any provider goes on repeating a notification. */
const KEEP_NOTIFICATIONS_MS = 30 * DAY_MS;
/** Longer than the longest period that an order pays for. */
const KEEP_VOIDED_MS = 400 * DAY_MS;

/** A few each second, which keeps inside the providers' rate limits and leaves room for other tasks. */
const BATCH_SIZE = 5;
const BATCH_GAP_MS = 1000;

async function queueRefreshes(
  { db, clock }: Services,
  provider: Provider,
  references: string[],
): Promise<void> {
  for (let start = 0; start < references.length; start += BATCH_SIZE) {
    const keys = references.slice(start, start + BATCH_SIZE).map((reference) => ({ provider, reference }));
    await enqueue(db, clock.now() + (start / BATCH_SIZE) * BATCH_GAP_MS, 'refreshSubscription', ...keys);
  }
}

export async function findMissedPayments(services: Services, provider: Provider): Promise<void> {
  await queueRefreshes(services, provider, (await adapterFor(services, provider).findMissed?.()) ?? []);
}

/** Each provider and each subscription gets a task of its own, so that one failure holds up no other. */
export async function reconcileSubscriptions(services: Services): Promise<void> {
  const { db, clock, config } = services;
  const now = clock.now();
  for (const provider of providersOf(config)) {
    const watched = await db
      .selectFrom('subscriptions')
      .select('reference')
      .where('provider', '=', provider)
      .where((row) => row.or([row('state', '!=', 'ended'), row('changedAt', '>', now - WATCH_ENDED_MS)]))
      .orderBy('until')
      .execute();
    await queueRefreshes(
      services,
      provider,
      watched.map(({ reference }) => reference),
    );
    await enqueue(db, now, 'findMissedPayments', { provider });
  }

  const unclosed = await db.selectFrom('stripeCustomers').select('id').where('userId', 'is', null).execute();
  for (const { id } of unclosed) await enqueue(db, now, 'closeStripeCustomer', { customerId: id });

  await db
    .deleteFrom('paymentNotifications')
    .where('createdAt', '<', now - KEEP_NOTIFICATIONS_MS)
    .execute();
  await db
    .deleteFrom('voidedOrders')
    .where('createdAt', '<', now - KEEP_VOIDED_MS)
    .execute();
}
