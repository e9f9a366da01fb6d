import type { Message, NewMessage } from '@treejobs/domain/messages/contract';
import { MAX_MESSAGES_A_MINUTE } from '@treejobs/domain/messages/limits';
import { MINUTE_MS } from '../../platform/clock';
import { type Db, lockRow, type Row } from '../../platform/database/database';
import { inTransaction } from '../../platform/database/transaction';
import { invalidInput, Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { ownPhotoIds } from '../media/photos';
import { requireOpen } from './closure';
import { messageViews } from './history';
import { setNextTopic } from './marks';
import { membersOfThread, oppositeMembers } from './membership';
import { requirePlanToWrite } from './plans';
import { pushMessage } from './push';

const idTaken = () => new Refusal('conflict', 'Another message has this id. Give each message a new UUID.');

const toMessage = async (db: Db, row: Row<'messages'>) => (await messageViews(db, [row]))(row);

/** The thread is held until the commit, so numbers are given out in the order that they become visible. */
async function lockThread(db: Db, id: string, senderId: string, since: number) {
  await lockRow(db, 'threads', id);
  return db
    .selectFrom('threads')
    .where('id', '=', id)
    .selectAll()
    .select((row) => [
      row
        .selectFrom('threadMarks')
        .select('nextTopic')
        .where((mark) => mark.and({ threadId: id, userId: senderId }))
        .as('topic'),
      row
        .selectFrom('messages')
        .select((recent) => recent.fn.countAll<number>().as('count'))
        .where('senderId', '=', senderId)
        .where('sentAt', '>', since)
        .as('recentCount'),
    ])
    .executeTakeFirstOrThrow();
}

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

export function sendMessage(
  services: Services,
  caller: Caller,
  threadId: string,
  { id, text, replyToId = null, photoUrls = [] }: NewMessage,
): Promise<Message> {
  if (text === '' && photoUrls.length === 0) {
    throw invalidInput({ field: 'text', message: 'Write a message, or attach a photo.' });
  }
  return inTransaction(services, async (inside) => {
    const { db, clock, live } = inside;
    const senderId = caller.id;
    const { topic, recentCount, ...thread } = await lockThread(
      db,
      threadId,
      senderId,
      clock.now() - MINUTE_MS,
    );

    // Before every other rule, so that a message that was saved is never reported as refused.
    const saved = await db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
    if (saved?.threadId === threadId && saved.senderId === senderId) return toMessage(db, saved);

    await requireOpen(db, senderId, thread);
    await requirePlanToWrite(inside, caller, thread);
    if ((recentCount ?? 0) >= MAX_MESSAGES_A_MINUTE) {
      throw new Refusal('too_many_attempts', 'You are sending too quickly. Wait a minute.', {
        retryAfterSeconds: 60,
      });
    }
    if (replyToId) await requireInThread(db, threadId, replyToId);
    const photoIds = await ownPhotoIds(db, senderId, photoUrls, [], 'photoUrls', 'attachment');

    const [seq, sentAt] = [thread.lastSeq + 1, clock.now()];
    const row = await db
      .insertInto('messages')
      .values({ id, threadId, seq, senderId, text, replyToId, topic, sentAt })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(idTaken);
    const photos = photoIds.map((photoId, position) => ({ messageId: id, position, photoId }));
    if (photos.length > 0) await db.insertInto('messagePhotos').values(photos).execute();
    await db
      .updateTable('threads')
      .set({ lastSeq: seq, lastMessageAt: sentAt })
      .where('id', '=', threadId)
      .execute();
    if (topic) await setNextTopic(db, threadId, senderId, null);

    const message = await toMessage(db, row);
    const memberIds = await membersOfThread(db, thread);
    live.publish(db, memberIds, { type: 'message', message });
    const away = oppositeMembers(thread, memberIds, senderId).filter((userId) => !live.isOnline(userId));
    if (away.length > 0) await pushMessage(inside, away, thread, message);
    return message;
  });
}
