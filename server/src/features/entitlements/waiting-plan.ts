import type { Db } from '../../platform/database/database';

/** A Business plan that was bought by someone with no business passes to the first that they come to own. */
export async function attachWaitingPlan(trx: Db, ownerId: string, businessId: string): Promise<void> {
  await trx
    .updateTable('entitlements')
    .set({ businessId })
    .where('userId', '=', ownerId)
    .where('tier', '=', 'business')
    .where('businessId', 'is', null)
    .execute();
}
