import { randomUUID } from 'node:crypto';
import type { Recipient, Thread } from '@treejobs/domain/messages/contract';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { requireOpen, standingOf } from './closure';
import { setNextTopic } from './marks';
import { requirePlanToWrite } from './plans';
import { findThreadBetween, resolveRecipient } from './recipient';
import { viewThread } from './thread-views';

/** Without a plan, only a thread that already has a history can be opened. */
export async function openThread(services: Services, caller: Caller, to: Recipient): Promise<Thread> {
  const { db, clock } = services;
  const { sides, topic } = await resolveRecipient(services, caller, to);
  let thread = await findThreadBetween(db, sides);
  if (!thread?.lastSeq) {
    await requireOpen(db, caller.id, await standingOf(db, sides));
    await requirePlanToWrite(services, caller, sides);
  }

  // When both sides open it at once, the loser of the race is given the winner's row.
  thread ??= await db
    .insertInto('threads')
    .values({ id: randomUUID(), ...sides, lastSeq: 0, createdAt: clock.now() })
    .onConflict((conflict) =>
      conflict
        .columns([sides.businessId ? 'businessId' : 'otherPersonId', 'personId'])
        .doUpdateSet({ personId: sides.personId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

  const lastQuoted = await db
    .selectFrom('messages')
    .select('topic')
    .where('threadId', '=', thread.id)
    .where('topic', 'is not', null)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  const isNews = topic && JSON.stringify(topic) !== lastQuoted?.topic;
  await setNextTopic(db, thread.id, caller.id, isNews ? topic : null);
  return viewThread(services, caller, thread.id);
}
