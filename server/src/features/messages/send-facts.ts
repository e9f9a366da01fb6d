/** What the rules need to know about a whole group of messages, in a fixed number of queries. */
import type { NewMessage } from '@treejobs/domain/messages/contract';
import { MINUTE_MS } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { padded } from '../../platform/database/group-commit';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { closuresOf } from './closure';
import { membersOf } from './membership';

export interface Sending {
  caller: Caller;
  threadId: string;
  message: NewMessage;
}

type Needs = Pick<Services, 'db' | 'clock' | 'config'>;

/** By name, because PostgreSQL is not asked to prepare a statement with `*`. */
const MESSAGE_COLUMNS = [
  'id',
  'threadId',
  'seq',
  'senderId',
  'text',
  'replyToId',
  'topic',
  'sentAt',
  'isTakenDown',
] as const;

const byId = <Row extends { id: string }>(rows: Row[]) => new Map(rows.map((row) => [row.id, row]));

/**
 * Threads are held until the commit, so numbers are given out in the order that they become visible. They
 * are taken in order, so two servers can't deadlock. SQLite's transaction already holds everything.
 */
function lockThreads({ db, config }: Needs, ids: string[]) {
  return db
    .selectFrom('threads')
    .select(['id', 'personId', 'otherPersonId', 'businessId', 'lastSeq'])
    .where('id', 'in', ids)
    .$if(Boolean(config.databaseUrl), (threads) => threads.orderBy('id').forNoKeyUpdate())
    .execute();
}

async function countRecent({ db, clock }: Needs, senderIds: string[]) {
  const rows = await db
    .selectFrom('messages')
    .select(({ fn }) => ['senderId', fn.countAll<number>().as('count')])
    .where('senderId', 'in', senderIds)
    .where('sentAt', '>', clock.now() - MINUTE_MS)
    .groupBy('senderId')
    .execute();
  return new Map(rows.map(({ senderId, count }) => [senderId, count]));
}

export const markKey = (threadId: string, userId: string) => `${threadId} ${userId}`;

async function nextTopics(db: Db, threadIds: string[]) {
  const marks = await db
    .selectFrom('threadMarks')
    .select(['threadId', 'userId', 'nextTopic'])
    .where('threadId', 'in', threadIds)
    .where('nextTopic', 'is not', null)
    .execute();
  return new Map(marks.map(({ threadId, userId, nextTopic }) => [markKey(threadId, userId), nextTopic]));
}

export async function readFacts(inside: Needs, group: Sending[]) {
  const { db } = inside;
  const ids = padded(group.map(({ message }) => message.id));
  const threadIds = padded(group.map(({ threadId }) => threadId));
  const senderIds = padded(group.map(({ caller }) => caller.id));
  const threads = await lockThreads(inside, threadIds);
  const members = await membersOf(db, threads);
  return {
    threads: byId(threads),
    members,
    closedBecause: await closuresOf(db, threads, members),
    saved: byId(await db.selectFrom('messages').select(MESSAGE_COLUMNS).where('id', 'in', ids).execute()),
    recentCounts: await countRecent(inside, senderIds),
    topics: await nextTopics(db, threadIds),
  };
}
export type Facts = Awaited<ReturnType<typeof readFacts>>;
