import { MAX_MESSAGES_A_MINUTE } from '@treejobs/domain/messages/limits';
import type { Db, Row } from '../../platform/database/database';
import { invalidInput, notFound, Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { ownPhotoIds } from '../media/photos';
import type { Sides } from './membership';
import { requirePlanToWrite } from './plans';
import { type Facts, markKey, type Sending } from './send-facts';

export interface Accepted {
  row: Row<'messages'>;
  thread: Sides;
  photoIds: string[];
  /** False for a second copy of a message, which changes nothing. */
  isNew: boolean;
}

export const idTaken = () =>
  new Refusal('conflict', 'Another message has this id. Give each message a new UUID.');

async function requireInThread(db: Db, threadId: string, id: string): Promise<void> {
  const original = db
    .selectFrom('messages')
    .select('id')
    .where((row) => row.and({ id, threadId }));
  if (await original.executeTakeFirst()) return;
  throw invalidInput({
    field: 'replyToId',
    message: "The message that you replied to isn't in this thread.",
  });
}

/** Refuses a message or numbers it. It writes nothing, but brings `facts` up to date for the next in its group. */
export async function accept(inside: Services, facts: Facts, sending: Sending): Promise<Accepted> {
  const { db, clock } = inside;
  const { caller, threadId } = sending;
  const { id, text, replyToId = null, photoUrls = [] } = sending.message;
  const senderId = caller.id;
  const thread = facts.threads.get(threadId);
  if (!thread) throw notFound();
  if (text === '' && photoUrls.length === 0) {
    throw invalidInput({ field: 'text', message: 'Write a message, or attach a photo.' });
  }

  // Before every other rule, so that a message that was saved is never reported as refused.
  const saved = facts.saved.get(id);
  if (saved?.threadId === threadId && saved.senderId === senderId) {
    return { row: saved, thread, photoIds: [], isNew: false };
  }

  const closure = await facts.closedBecause(senderId, thread);
  if (closure) throw new Refusal('not_permitted', closure);
  await requirePlanToWrite(inside, caller, thread);
  const recentCount = facts.recentCounts.get(senderId) ?? 0;
  if (recentCount >= MAX_MESSAGES_A_MINUTE) {
    throw new Refusal('too_many_attempts', 'You are sending too quickly. Wait a minute.', {
      retryAfterSeconds: 60,
    });
  }
  if (replyToId) await requireInThread(db, threadId, replyToId);
  const photoIds = await ownPhotoIds(db, senderId, photoUrls, [], 'photoUrls', 'attachment');
  if (saved) throw idTaken();

  const mark = markKey(threadId, senderId);
  const [seq, sentAt, topic] = [++thread.lastSeq, clock.now(), facts.topics.get(mark) ?? null];
  const row = { id, threadId, seq, senderId, text, replyToId, topic, sentAt, isTakenDown: 0 as const };
  facts.saved.set(id, row);
  facts.recentCounts.set(senderId, recentCount + 1);
  facts.topics.delete(mark);
  return { row, thread, photoIds, isNew: true };
}
