import type { Message } from '@treejobs/domain/messages/contract';
import { quoteOf } from '@treejobs/domain/messages/quote';
import { inTransaction } from '../../platform/database/transaction';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { businessSummaries } from '../businesses/summaries';
import { pushOnly } from '../notifications/notify';
import { messageViews } from './history';
import { isOnBusinessSide, type Sides } from './membership';
import { latestMessagesOf, threadsOf } from './thread-queries';

export async function pushMessage(services: Services, userIds: string[], thread: Sides, message: Message) {
  const { id, threadId, senderId, senderName } = message;
  const firm = isOnBusinessSide(thread, senderId) ? thread.businessId : null;
  const business = firm && (await businessSummaries(services.db, [firm])).get(firm);
  await pushOnly(services, userIds, {
    id,
    topic: 'messages',
    title: business ? `${senderName}, ${business.name}` : senderName,
    body: quoteOf(message).text,
    href: `/messages/${threadId}`,
  });
}

/** A phone that loses its signal seems online until a heartbeat fails. This pushes what it was sent meanwhile. */
export async function pushMissed(services: Services, caller: Caller, since: number): Promise<void> {
  const { db } = services;
  const recent = await threadsOf(db, caller).where('lastMessageAt', '>=', since).execute();
  const threads = recent.filter(({ unreadCount }) => unreadCount);
  const rows = await latestMessagesOf(db, threads);
  const view = await messageViews(db, rows);
  for (const thread of threads) {
    const row = rows.find(({ threadId }) => threadId === thread.id);
    if (!row || row.senderId === caller.id) continue;
    await inTransaction(services, (inside) => pushMessage(inside, [caller.id], thread, view(row)));
  }
}
