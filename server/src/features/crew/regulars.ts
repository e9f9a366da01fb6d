import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@treejobs/domain/api/paging';
import type { Regular } from '@treejobs/domain/crew/contract';
import { MAX_REGULARS } from '@treejobs/domain/crew/rules';
import { isStandIn } from '@treejobs/domain/privacy/stand-in';
import { countRows } from '../../platform/database/count';
import { type Db, lockRow } from '../../platform/database/database';
import { fetchPage } from '../../platform/database/keyset';
import { inTransaction } from '../../platform/database/transaction';
import { notFound, Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { findPerson, peopleById } from '../accounts/people';

/** A business and a person that it deals with. */
export interface Pair {
  businessId: string;
  userId: string;
}

export function findPair(db: Db, table: 'regulars' | 'teamMembers', pair: Pair) {
  return db
    .selectFrom(table)
    .select('userId')
    .where((eb) => eb.and(pair))
    .executeTakeFirst();
}

export async function listRegulars(db: Db, businessId: string, paging: PageQuery): Promise<Page<Regular>> {
  const { items, nextCursor } = await db
    .selectFrom('regulars')
    .selectAll()
    .where('businessId', '=', businessId)
    .$call(fetchPage('regulars', 'desc', paging));
  const userIds = items.map(({ userId }) => userId);
  const people = await peopleById(db, userIds);
  return {
    items: items.flatMap(({ userId, sharing }) => {
      const person = people.get(userId);
      return person ? { ...person, sharing } : [];
    }),
    nextCursor,
  };
}

export function markRegular(services: Pick<Services, 'db' | 'clock'>, pair: Pair): Promise<void> {
  return inTransaction(services, async ({ db, clock }) => {
    await lockRow(db, 'businesses', pair.businessId);
    if (await findPair(db, 'regulars', pair)) return;
    const person = await findPerson(db, pair.userId);
    if (!person?.displayName || isStandIn(person.id)) throw notFound();
    if (await findPair(db, 'teamMembers', pair)) {
      throw new Refusal('conflict', 'They are in your team, so they are on your crew matrix already.');
    }
    const count = await countRows(db.selectFrom('regulars').where('businessId', '=', pair.businessId));
    if (count >= MAX_REGULARS) {
      throw new Refusal('conflict', `You can keep ${MAX_REGULARS} regulars. Remove one first.`);
    }
    await db
      .insertInto('regulars')
      .values({ id: randomUUID(), ...pair, sharing: 'unasked', createdAt: clock.now() })
      .execute();
  });
}

export async function unmarkRegular(db: Db, pair: Pair): Promise<void> {
  await db
    .deleteFrom('regulars')
    .where((eb) => eb.and(pair))
    .execute();
}
