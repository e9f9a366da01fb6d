import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Caller } from '../access/caller';
import { type ShownRow, shownMessages } from './history';
import { HEARERS, isReadableBy, type ThreadRow } from './membership';

const READ_SEQ = sql<number>`coalesce(mark."readSeq", 0)`;

/** What the other side wrote past this person's mark. A team's history from before they joined is not news. */
function unreadCount(userId: string) {
  return sql<number>`case when threads."lastSeq" <= ${READ_SEQ} then 0 else (
    select count(*) from messages
    where messages."threadId" = threads.id and messages.seq > ${READ_SEQ} and case
      when threads."businessId" is null or threads."personId" = ${userId} then messages."senderId" <> ${userId}
      else messages."senderId" = threads."personId"
        and messages."sentAt" >= (select "joinedAt" from "teamMembers" where "userId" = ${userId})
    end
  ) end`;
}

function markedThreads(db: Db, caller: Caller) {
  return db
    .selectFrom('threads')
    .leftJoin('threadMarks as mark', (join) =>
      join.onRef('mark.threadId', '=', 'threads.id').on('mark.userId', '=', caller.id),
    )
    .where(isReadableBy(caller));
}

export function threadsOf(db: Db, caller: Caller) {
  return markedThreads(db, caller)
    .selectAll('threads')
    .select(['mark.nextTopic', HEARERS, unreadCount(caller.id).as('unreadCount')]);
}

export function countUnread(db: Db, caller: Caller): Promise<{ count: number }> {
  return markedThreads(db, caller)
    .select(sql<number>`coalesce(sum(${unreadCount(caller.id)}), 0)`.as('count'))
    .executeTakeFirstOrThrow();
}

export async function latestMessagesOf(db: Db, threads: ThreadRow[]): Promise<ShownRow[]> {
  if (threads.length === 0) return [];
  return shownMessages(db)
    .innerJoin('threads', (join) => join.onRef('threadId', '=', 'threads.id').onRef('seq', '=', 'lastSeq'))
    .where(
      'threads.id',
      'in',
      threads.map(({ id }) => id),
    )
    .execute();
}
