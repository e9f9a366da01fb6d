import type { messageContract } from '@treejobs/domain/messages/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';
import { listMessages } from './history';
import { markRead, setNextTopic } from './marks';
import { openThread } from './open';
import { sendMessage } from './send';
import { countUnread } from './thread-queries';
import { listThreads, viewThread } from './thread-views';

export function messageHandlers(services: Services): Handlers<typeof messageContract> {
  const { db } = services;
  return {
    'POST /threads': ({ caller, body }) => openThread(services, caller, body),

    'GET /threads': ({ caller, query }) => listThreads(services, caller, query),

    'GET /threads/unread': ({ caller }) => countUnread(db, caller),

    'GET /threads/{id}': ({ caller, params }) => viewThread(services, caller, params.id),

    'GET /threads/{id}/messages': ({ params, query }) => listMessages(db, params.id, query),

    'POST /threads/{id}/messages': async ({ caller, params, body }) =>
      (await sendMessage(services, caller, params.id, body)).message,

    'PUT /threads/{id}/read': ({ caller, params, body }) =>
      markRead(services, params.id, caller.id, body.seq),

    'DELETE /threads/{id}/topic': ({ caller, params }) => setNextTopic(db, params.id, caller.id, null),
  };
}
