import { randomUUID } from 'node:crypto';
import type { Business } from '@treejobs/domain/businesses/contract';
import { lockRow } from '../../platform/database/database';
import { Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { adoptOwnersBase } from './base';
import { searchColumns } from './columns';
import { slugsFor } from './slug';

const EVERY_PERMISSION = { postJobs: 1, manageApplicants: 1, message: 1, editCredentials: 1 } as const;

export function startBusiness(
  { db, clock, postcodes }: Pick<Services, 'db' | 'clock' | 'postcodes'>,
  ownerId: string,
  name: string,
): Promise<Business> {
  const card = { name, services: '[]', areaText: '', district: null };
  const business = { id: randomUUID(), ownerId, createdAt: clock.now(), ...card, ...searchColumns(card) };
  return db.transaction().execute(async (trx) => {
    await lockRow(trx, 'users', ownerId);
    for (const cardSlug of slugsFor(business)) {
      const inserted = await trx
        .insertInto('businesses')
        .values({ ...business, cardSlug })
        .onConflict((conflict) => conflict.column('cardSlug').doNothing())
        .returning('id')
        .executeTakeFirst();
      if (inserted) break;
    }
    await trx
      .insertInto('teamMembers')
      .values({ userId: ownerId, businessId: business.id, joinedAt: business.createdAt, ...EVERY_PERMISSION })
      .onConflict((conflict) => conflict.column('userId').doNothing())
      .returning('userId')
      .executeTakeFirstOrThrow(() => new Refusal('conflict', 'You already belong to a business.'));
    await adoptOwnersBase({ db: trx, postcodes }, ownerId);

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
