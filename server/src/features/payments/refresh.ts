import type { Provider } from '@treejobs/domain/payments/subscriptions';
import { MINUTE_MS } from '../../platform/clock';
import { inTransaction } from '../../platform/database/transaction';
import { enqueue } from '../../platform/tasks/queue';
import type { Services } from '../../services';
import { adapterFor } from './adapters';
import { withLease } from './lease';
import { type Outcome, recordStanding } from './record';

export interface SubscriptionKey {
  provider: Provider;
  reference: string;
}

/** After a failure to settle, which must not undo or hide a plan that is already on record. */
const SETTLE_AGAIN_MS = 5 * MINUTE_MS;

/**
 * Asks the provider how a subscription stands, and makes the plan match. Nothing else writes a paid plan.
 * `claimantId` is whoever offered the receipt, and gets it only if it is nobody else's.
 */
export function refreshSubscription(
  services: Services,
  key: SubscriptionKey,
  claimantId?: string,
): Promise<Outcome> {
  const { db, clock, log } = services;
  const { provider, reference } = key;
  const adapter = adapterFor(services, provider);

  async function carryOutStop(): Promise<void> {
    const ordered = await db
      .selectFrom('subscriptions')
      .select(['id', 'stop'])
      .where((row) => row.and({ provider, reference }))
      .executeTakeFirst();
    if (!ordered?.stop) return;
    await adapter.stop?.(reference, ordered.stop);
    await db
      .updateTable('subscriptions')
      .set({ stop: null })
      .where((row) => row.and(ordered))
      .execute();
  }

  return withLease(services, `${provider}:${reference}`, async (requireStillHeld) => {
    await carryOutStop();
    const standing = await adapter.fetchStanding(reference);
    const outcome = await inTransaction(services, async (inside) => {
      await requireStillHeld(inside.db);
      return recordStanding(inside, { provider, reference }, standing, claimantId);
    });
    if (outcome.kind === 'recorded') {
      await standing?.settle?.().catch(async (err: unknown) => {
        log.warn({ err, provider }, 'Could not settle a subscription with its provider');
        await enqueue(db, clock.now() + SETTLE_AGAIN_MS, 'refreshSubscription', { provider, reference });
      });
    }
    return outcome;
  });
}
