import type { Message } from '@treejobs/domain/messages/contract';
import { quoteOf } from '@treejobs/domain/messages/quote';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { businessSummaries } from '../businesses/summaries';
import { pushOnly } from '../notifications/notify';
import { toMessages } from './history';
import { isOnBusinessSide, readableThreads, type Sides } from './membership';
import { latestMessagesOf, threadsFor } from './thread-queries';

/** A message, and the people who had no socket to hear it on. */
export interface Missed {
  userIds: string[];
  thread: Sides;
  message: Message;
}

const firmOf = ({ thread, message }: Missed) =>
  isOnBusinessSide(thread, message.senderId) ? thread.businessId : null;

export async function pushMessages(services: Services, missed: Missed[]): Promise<void> {
  const firms = await businessSummaries(
    services.db,
    missed.flatMap((one) => firmOf(one) ?? []),
  );
  const pushes = missed.map((one) => {
    const { id, threadId, senderName } = one.message;
    const firm = firms.get(firmOf(one) ?? '');
    const title = firm ? `${senderName}, ${firm.name}` : senderName;
    return {
      userIds: one.userIds,
      id,
      title,
      body: quoteOf(one.message).text,
      href: `/messages/${threadId}`,
    };
  });
  await pushOnly(services, 'messages', pushes);
}

/** A phone that loses its signal seems online until a heartbeat fails. This pushes what it was sent meanwhile. */
export async function pushMissed(services: Services, caller: Caller, since: number): Promise<void> {
  const { db } = services;
  const recent = readableThreads(db, caller).select('id').where('lastMessageAt', '>=', since);
  const threads = (await threadsFor(db, caller, recent).execute()).filter(({ unreadCount }) => unreadCount);
  const messages = await toMessages(db, await latestMessagesOf(db, threads));
  const missed = threads.flatMap((thread) => {
    const message = messages.find(({ threadId }) => threadId === thread.id);
    return message && message.senderId !== caller.id ? { userIds: [caller.id], thread, message } : [];
  });
  await pushMessages(services, missed);
}
