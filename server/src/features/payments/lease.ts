import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE_MS } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import type { Services } from '../../services';

const LEASE_MS = 2 * MINUTE_MS;
const WAIT_MS = 50;
const MAX_WAITS = 160;

/**
 * Runs work that no other server is running under this id, so that an older answer from a provider is never
 * written over a newer one. A row lock won't do: on SQLite it would stop every request until the provider replied.
 */
export async function withLease<Result>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  id: string,
  work: (requireStillHeld: (trx: Db) => Promise<void>) => Promise<Result>,
): Promise<Result> {
  const holder = randomUUID();
  const term = () => ({ holder, endsAt: clock.now() + LEASE_MS });
  const take = () =>
    db
      .insertInto('subscriptionLeases')
      .values({ id, ...term() })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(term()).where('subscriptionLeases.endsAt', '<=', clock.now()),
      )
      .returning('id')
      .executeTakeFirst();

  for (let waits = 0; !(await take()); waits++) {
    if (waits === MAX_WAITS) throw new Error('Another refresh of this subscription is still running');
    await pause(WAIT_MS);
  }
  try {
    return await work(async (trx) => {
      await trx
        .updateTable('subscriptionLeases')
        .set(term())
        .where((row) => row.and({ id, holder }))
        .returning('id')
        .executeTakeFirstOrThrow(() => new Error('A later refresh of this subscription has taken over'));
    });
  } finally {
    await db
      .deleteFrom('subscriptionLeases')
      .where((row) => row.and({ id, holder }))
      .execute();
  }
}
