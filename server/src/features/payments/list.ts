import type { Subscription } from '@treejobs/domain/payments/contract';
import { toIso } from '../../platform/clock';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { subscriptionsWithPlans } from './queries';

/** Those that unlock something or may be charged again, newest first. */
export async function listSubscriptions(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  caller: Caller,
): Promise<(Subscription & { reference: string })[]> {
  const ofBusiness = db
    .selectFrom('entitlements')
    .select('subscriptionId')
    .where('businessId', '=', caller.business?.id ?? '');
  const bought = db
    .selectFrom('subscriptions')
    .select('id as subscriptionId')
    .where('buyerId', '=', caller.id);
  const rows = await subscriptionsWithPlans(db)
    .leftJoin('businesses', 'businesses.id', 'entitlements.businessId')
    .select(['businesses.name', 'businesses.ownerId'])
    .where('subscriptions.id', 'in', ofBusiness.union(bought))
    .where('state', '!=', 'ended')
    .orderBy('subscriptions.createdAt', 'desc')
    .execute();

  const now = clock.now();
  return rows
    .filter(({ state, until }) => state !== 'cancelled' || until > now)
    .map((row) => ({
      ...row,
      state: row.expiresAt > now ? row.state : 'suspended',
      until: toIso(row.until),
      isPaidByMe: row.buyerId === caller.id,
      handedOver: row.buyerId === caller.id && row.ownerId !== caller.id ? row.name : null,
    }));
}
