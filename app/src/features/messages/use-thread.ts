import { useQueryClient } from '@tanstack/react-query';
import type { Thread } from '@treejobs/domain/messages/contract';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useApiQuery } from '@/platform/api';
import { useApi } from '@/platform/session';
import { savedThreads } from './saved-threads';
import { useChat, useChatState } from './use-chat';
import { useIsInUse } from './use-live-connection';

/** Follows a thread while it is on screen, and marks what arrives as read. */
export function useThread(id: string) {
  const [api, queries, chat] = [useApi(), useQueryClient(), useChat()];

  // The row in the list is enough to write by, so a thread that was never opened still works with no signal.
  function fromList(): Thread | undefined {
    const row = savedThreads(queries).find((thread) => thread.id === id);
    return row && { ...row, topic: null, lockedBecause: null, closedBecause: null };
  }
  const query = useApiQuery('GET /threads/{id}', { params: { id } }, { isSaved: true, meanwhile: fromList });

  const [isFocused, isInUse] = [useIsFocused(), useIsInUse()];
  const isInView = isFocused && isInUse;
  useEffect(() => (isInView ? chat.watch(id) : undefined), [chat, id, isInView]);

  const seq = useChatState(({ historyOf }) => historyOf(id).messages?.at(-1)?.seq);
  // Each fetch that still finds something unread is another go at a mark that didn't get through.
  const foundUnreadAt = query.data?.unreadCount ? query.dataUpdatedAt : 0;
  useEffect(() => {
    if (!isInView || !seq || !foundUnreadAt) return;
    void api('PUT /threads/{id}/read', { params: { id }, body: { seq } }).catch(() => undefined);
  }, [api, id, seq, isInView, foundUnreadAt]);

  return query;
}
