import type { notificationContract } from '@treejobs/domain/notifications/contract';
import type { Handlers } from '../../platform/http/handlers';
import { vapidKeys } from '../../platform/push/web';
import type { Services } from '../../services';
import { choose, readChoices } from './choices';
import { registerDevice } from './devices';
import { listInbox, markRead, summariseUnread } from './inbox';

export function notificationHandlers(services: Services): Handlers<typeof notificationContract> {
  const { db } = services;
  const key = vapidKeys(services.keys).publicKey;
  return {
    'GET /notifications': ({ caller, query }) => listInbox(db, caller.id, query),

    'GET /notifications/unread': ({ caller }) => summariseUnread(db, caller.id),

    'POST /notifications/read': ({ caller, body }) => markRead(services, caller.id, body.href),

    'GET /notifications/settings': ({ caller }) => readChoices(db, caller.id),

    async 'PATCH /notifications/settings'({ caller, body }) {
      await choose(db, caller.id, body);
      return readChoices(db, caller.id);
    },

    'GET /push/key': () => ({ key }),

    'PUT /push/device': ({ caller, body }) => registerDevice(services, caller.sessionId, body),

    async 'DELETE /push/device'({ caller }) {
      await db.deleteFrom('pushDevices').where('sessionId', '=', caller.sessionId).execute();
    },
  };
}
