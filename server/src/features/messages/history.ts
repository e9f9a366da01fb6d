import type { Page } from '@treejobs/domain/api/paging';
import type { HistoryQuery, Message } from '@treejobs/domain/messages/contract';
import { MAX_SEQ } from '@treejobs/domain/messages/limits';
import { quoteOf } from '@treejobs/domain/messages/quote';
import { toIso } from '../../platform/clock';
import type { Db, Row } from '../../platform/database/database';
import { padded } from '../../platform/database/group-commit';
import { readCursor, toPage } from '../../platform/http/cursor';
import { urlOfMedia } from '../media/attach';

type MessageRow = Row<'messages'>;

export const NAMELESS = 'A member';
const TAKEN_DOWN = 'This message was taken down.';

async function photosOf(db: Db, messageIds: string[]) {
  if (messageIds.length === 0) return [];
  return db
    .selectFrom('messagePhotos')
    .select(['messageId', 'photoId'])
    .where('messageId', 'in', padded(messageIds))
    .orderBy('position')
    .execute();
}

async function namesOf(db: Db, userIds: string[]): Promise<Map<string, string | null>> {
  if (userIds.length === 0) return new Map();
  const users = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', 'in', padded([...new Set(userIds)]))
    .execute();
  return new Map(users.map(({ id, displayName }) => [id, displayName]));
}

/** Gives a way to show each of these rows, with its sender's name and whatever it replies to. */
export async function messageViews(db: Db, rows: MessageRow[]): Promise<(row: MessageRow) => Message> {
  const repliedIds = rows.flatMap(({ replyToId }) => replyToId ?? []);
  const replied =
    repliedIds.length === 0
      ? []
      : await db.selectFrom('messages').selectAll().where('id', 'in', repliedIds).execute();
  const all = [...rows, ...replied];
  const names = await namesOf(
    db,
    all.map(({ senderId }) => senderId),
  );
  const photos = await photosOf(
    db,
    all.map(({ id }) => id),
  );

  const contentOf = ({ id, senderId, text, isTakenDown }: MessageRow) => ({
    senderId,
    senderName: names.get(senderId) || NAMELESS,
    text: isTakenDown ? TAKEN_DOWN : text,
    photoUrls: photos
      .filter(({ messageId }) => messageId === id && !isTakenDown)
      .map(({ photoId }) => urlOfMedia('attachment', photoId)),
  });
  return (row) => {
    const { id, threadId, seq, replyToId, topic, sentAt } = row;
    const original = replied.find((other) => other.id === replyToId);
    return {
      id,
      threadId,
      seq,
      ...contentOf(row),
      replyToId,
      replyTo: original ? quoteOf(contentOf(original)) : null,
      topic: topic && JSON.parse(topic),
      sentAt: toIso(sentAt),
      status: 'sent',
    };
  };
}

export async function listMessages(
  db: Db,
  threadId: string,
  { limit, cursor, before, after }: HistoryQuery,
): Promise<Page<Message>> {
  const isForwards = after !== undefined;
  const value = readCursor(cursor)?.value;
  // A cursor from another list holds a number that PostgreSQL won't compare with an integer.
  const reached = value && Math.min(Math.max(Math.trunc(value), 0), MAX_SEQ);
  const [above, below] = isForwards ? [reached ?? after, before] : [undefined, reached ?? before];

  let query = db.selectFrom('messages').selectAll().where('threadId', '=', threadId);
  if (above !== undefined) query = query.where('seq', '>', above);
  if (below !== undefined) query = query.where('seq', '<', below);
  const rows = await query
    .orderBy('seq', isForwards ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows.map(await messageViews(db, rows)), limit, ({ seq }) => seq);
}
