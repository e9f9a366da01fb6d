import type { NotificationRelation } from '@treejobs/domain/notifications/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function notificationRelations(_services: Services): Relations<NotificationRelation> {
  return {};
}
