import type { Message, NewMessage } from '@treejobs/domain/messages/contract';
import type { Db } from '../../platform/database/database';
import { groupCommit, padded } from '../../platform/database/group-commit';
import { inTransaction } from '../../platform/database/transaction';
import { Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { type Caller, callersOfSessions } from '../access/caller';
import { messageViews } from './history';
import { setNextTopic } from './marks';
import { oppositeMembers } from './membership';
import { type Missed, pushMessages } from './push';
import { readFacts, type Sending } from './send-facts';
import { type Accepted, accept, idTaken } from './send-rules';

/** PostgreSQL can work on one group while this process works on another. */
const POSTGRES_GROUPS_AT_ONCE = 2;

interface Queued extends Omit<Sending, 'caller'> {
  /** Someone who has just passed the gate, or the id of a socket's session. */
  from: Caller | string;
}

interface Sent {
  message: Message;
  isNew: boolean;
}

const withoutRefusals = <Item>(items: (Item | Refusal)[]) =>
  items.filter((item): item is Item => !(item instanceof Refusal));

const asRefusal = (error: unknown) => (error instanceof Refusal ? error : Promise.reject(error));

async function save(db: Db, accepted: Accepted[]): Promise<void> {
  if (accepted.length === 0) return;
  const rows = accepted.map(({ row }) => row);
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('messages')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirstOrThrow();
  // Another server has just used one of these ids, in another thread.
  if (Number(numInsertedOrUpdatedRows) < rows.length) throw idTaken();

  const photos = accepted.flatMap(({ row, photoIds }) =>
    photoIds.map((photoId, position) => ({ messageId: row.id, position, photoId })),
  );
  if (photos.length > 0) await db.insertInto('messagePhotos').values(photos).execute();
  await db
    .updateTable('threads')
    .set((thread) => ({
      lastSeq: thread
        .selectFrom('messages')
        .select(({ fn }) => fn.max('seq').as('seq'))
        .whereRef('threadId', '=', 'threads.id'),
      lastMessageAt: rows.at(-1)?.sentAt,
    }))
    .where('id', 'in', padded(rows.map(({ threadId }) => threadId)))
    .execute();
  for (const { threadId, senderId, topic } of rows)
    if (topic) await setNextTopic(db, threadId, senderId, null);
}

/** A refused message is left out of its group, and the rest go ahead. */
async function sendGroup(inside: Services, group: (Sending | Refusal)[]): Promise<(Sent | Refusal)[]> {
  const { db, live } = inside;
  const sendings = withoutRefusals(group);
  if (sendings.length === 0) return group as Refusal[];
  const facts = await readFacts(inside, sendings);
  const outcomes: (Accepted | Refusal)[] = [];
  for (const sending of group) {
    outcomes.push(
      sending instanceof Refusal ? sending : await accept(inside, facts, sending).catch(asRefusal),
    );
  }
  const accepted = withoutRefusals(outcomes);
  await save(
    db,
    accepted.filter(({ isNew }) => isNew),
  );

  const view = await messageViews(
    db,
    accepted.map(({ row }) => row),
  );
  const missed: Missed[] = [];
  const answers = outcomes.map((outcome) => {
    if (outcome instanceof Refusal) return outcome;
    const { row, thread, isNew } = outcome;
    const message = view(row);
    if (!isNew) return { message, isNew };
    const memberIds = facts.members(thread);
    live.publish(db, memberIds, { type: 'message', message });
    const userIds = oppositeMembers(thread, memberIds, row.senderId).filter((id) => !live.isOnline(id));
    if (userIds.length > 0) missed.push({ userIds, thread, message });
    return { message, isNew };
  });
  await pushMessages(inside, missed);
  return answers;
}

/** A socket has passed no gate, so its session, seat and plan are read here, once for the whole group. */
async function identify(services: Services, group: Queued[]): Promise<(Sending | Refusal)[]> {
  const sessionIds = group.flatMap(({ from }) => (typeof from === 'string' ? from : []));
  const callers = await callersOfSessions(services, padded(sessionIds));
  return group.map(({ from, threadId, message }) => {
    const caller = typeof from === 'string' ? callers.get(from) : from;
    return caller ? { caller, threadId, message } : new Refusal('signed_out', 'Sign in to carry on.');
  });
}

const queues = new WeakMap<Services, (queued: Queued) => Promise<Sent>>();

/** Stores a message together with any others that are waiting, and only then delivers it. */
export function sendMessage(services: Services, from: Queued['from'], threadId: string, message: NewMessage) {
  const queue =
    queues.get(services) ??
    groupCommit<Queued, Sent>(services.config.databaseUrl ? POSTGRES_GROUPS_AT_ONCE : 1, async (group) => {
      const sendings = await identify(services, group);
      return inTransaction(services, (inside) => sendGroup(inside, sendings));
    });
  queues.set(services, queue);
  return queue({ from, threadId, message });
}
