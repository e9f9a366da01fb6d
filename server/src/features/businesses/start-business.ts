import { randomUUID } from 'node:crypto';
import type { Business } from '@treejobs/domain/businesses/contract';
import { lockRow } from '../../platform/database/database';
import { Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';

const EVERY_PERMISSION = { postJobs: 1, manageApplicants: 1, message: 1, editCredentials: 1 } as const;

export function startBusiness(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
  name: string,
): Promise<Business> {
  const business = { id: randomUUID(), name, ownerId, createdAt: clock.now() };
  return db.transaction().execute(async (trx) => {
    await lockRow(trx, 'users', ownerId);
    await trx.insertInto('businesses').values(business).execute();
    await trx
      .insertInto('teamMembers')
      .values({ userId: ownerId, businessId: business.id, joinedAt: business.createdAt, ...EVERY_PERMISSION })
      .onConflict((conflict) => conflict.column('userId').doNothing())
      .returning('userId')
      .executeTakeFirstOrThrow(() => new Refusal('conflict', 'You already belong to a business.'));

    // A Business plan that was bought first has been waiting for this.
    await trx
      .updateTable('entitlements')
      .set({ businessId: business.id })
      .where('userId', '=', ownerId)
      .where('tier', '=', 'business')
      .where('businessId', 'is', null)
      .execute();
    return business;
  });
}
