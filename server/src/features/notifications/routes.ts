import type { notificationContract } from '@treejobs/domain/notifications/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function notificationHandlers(_services: Services): Handlers<typeof notificationContract> {
  return {}; // UNWRITTEN
}
