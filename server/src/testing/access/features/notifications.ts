import type { notificationContract } from '@treejobs/domain/notifications/contract';
import { newPushToken } from '../../expo-mock';
import type { AccessCases } from '../cases';
import { SIGNED_IN } from '../cast';

export const cases: AccessCases<typeof notificationContract> = {
  'GET /notifications': { allowed: SIGNED_IN },
  'GET /notifications/unread': { allowed: SIGNED_IN },
  'POST /notifications/read': { request: () => ({ body: {} }), allowed: SIGNED_IN },
  'GET /notifications/settings': { allowed: SIGNED_IN },
  'PATCH /notifications/settings': {
    request: () => ({ body: { topic: 'team', push: false } }),
    allowed: SIGNED_IN,
  },
  'GET /push/key': { allowed: SIGNED_IN },
  'PUT /push/device': { request: () => ({ body: { address: newPushToken() } }), allowed: SIGNED_IN },
  'DELETE /push/device': { allowed: SIGNED_IN },
};
