import type { Page, PageQuery } from '@treejobs/domain/api/paging';
import type { Thread, ThreadSummary } from '@treejobs/domain/messages/contract';
import { quoteOf } from '@treejobs/domain/messages/quote';
import { type SqlBool, sql } from 'kysely';
import { toIso } from '../../platform/clock';
import { readCursor, toPage } from '../../platform/http/cursor';
import { notFound } from '../../platform/http/refusal';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { peopleById } from '../accounts/people';
import { businessSummaries } from '../businesses/summaries';
import { nicknamesOf } from '../connections/contacts';
import { closedBecause, standingOf } from './closure';
import { contentOf, NAMELESS } from './history';
import { type Heard, isOnBusinessSide, membersOf, oppositeMembers, type ThreadRow } from './membership';
import { lockedBecause } from './plans';
import { latestMessagesOf, threadsOf } from './thread-queries';

type Needs = Pick<Services, 'db' | 'clock' | 'live'>;
type CountedThread = ThreadRow & Heard & { unreadCount: number };

/** Gives a way to show each of these threads to the caller, in a fixed number of queries. */
async function summaries({ db, live }: Needs, caller: Caller, threads: CountedThread[]) {
  const otherPersonOf = ({ personId, otherPersonId }: ThreadRow) =>
    personId === caller.id ? otherPersonId : personId;
  const personIds = threads.flatMap((thread) => otherPersonOf(thread) ?? []);
  const people = await peopleById(db, personIds);
  const nicknames = await nicknamesOf(db, caller.id, personIds);
  const businesses = await businessSummaries(
    db,
    threads.flatMap(({ businessId }) => businessId ?? []),
  );
  const latest = await latestMessagesOf(db, threads);

  function otherSide(thread: ThreadRow) {
    const personId = otherPersonOf(thread);
    if (personId) {
      const person = people.get(personId);
      const name = nicknames.get(personId) || person?.displayName || NAMELESS;
      return { kind: 'person', id: personId, name, photoUrl: person?.photoUrl ?? null } as const;
    }
    const business = businesses.get(thread.businessId ?? '');
    if (!business) throw notFound();
    return { kind: 'business', id: business.id, name: business.name, photoUrl: business.logoUrl } as const;
  }

  return (thread: CountedThread): ThreadSummary => {
    const last = latest.find(({ threadId }) => threadId === thread.id);
    // Opening an empty thread, which the other side never sees, must not be a way to watch them.
    const isOnline = !!last && oppositeMembers(thread, caller.id).some((id) => live.isOnline(id));
    return {
      id: thread.id,
      memberIds: membersOf(thread),
      other: { ...otherSide(thread), isOnline },
      isShared: isOnBusinessSide(thread, caller.id),
      lastMessage: last ? quoteOf(contentOf(last)) : null,
      lastMessageAt: toIso(thread.lastMessageAt),
      unreadCount: thread.unreadCount,
    };
  };
}

export async function listThreads(
  services: Needs,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<ThreadSummary>> {
  const reached = readCursor(cursor);
  let query = threadsOf(services.db, caller).where('lastSeq', '>', 0);
  if (reached) {
    query = query.where(
      sql<SqlBool>`("lastMessageAt", threads.id) < (${Math.trunc(reached.value)}, ${reached.id})`,
    );
  }
  const rows = await query
    .orderBy('lastMessageAt', 'desc')
    .orderBy('threads.id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, ({ lastMessageAt }) => lastMessageAt ?? 0);
  return { items: items.map(await summaries(services, caller, items)), nextCursor };
}

export async function viewThread(services: Needs, caller: Caller, id: string): Promise<Thread> {
  const row = await threadsOf(services.db, caller)
    .where('threads.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return {
    ...(await summaries(services, caller, [row]))(row),
    topic: row.nextTopic && JSON.parse(row.nextTopic),
    closedBecause: await closedBecause(services.db, caller.id, await standingOf(services.db, row)),
    lockedBecause: await lockedBecause(services, caller, row),
  };
}
