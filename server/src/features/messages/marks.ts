import type { Topic } from '@treejobs/domain/messages/contract';
import type { Db } from '../../platform/database/database';
import type { Services } from '../../services';

export async function setNextTopic(db: Db, threadId: string, userId: string, topic: Topic | null) {
  const nextTopic = topic && JSON.stringify(topic);
  await db
    .insertInto('threadMarks')
    .values({ threadId, userId, readSeq: 0, nextTopic })
    .onConflict((conflict) => conflict.columns(['threadId', 'userId']).doUpdateSet({ nextTopic }))
    .execute();
}

/** A mark only moves forward, whichever device reports last, and never past the latest message. */
export async function markRead(
  { db, live }: Pick<Services, 'db' | 'live'>,
  threadId: string,
  userId: string,
  upTo: number,
): Promise<void> {
  const { lastSeq } = await db
    .selectFrom('threads')
    .select('lastSeq')
    .where('id', '=', threadId)
    .executeTakeFirstOrThrow();
  const readSeq = Math.min(upTo, lastSeq);
  const moved = await db
    .insertInto('threadMarks')
    .values({ threadId, userId, readSeq })
    .onConflict((conflict) =>
      conflict
        .columns(['threadId', 'userId'])
        .doUpdateSet({ readSeq })
        .where('threadMarks.readSeq', '<', readSeq),
    )
    .returning('readSeq')
    .executeTakeFirst();
  if (moved) live.publish(db, [userId], { type: 'read', threadId, seq: readSeq });
}
