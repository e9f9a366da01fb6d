import type { messageContract } from '@treejobs/domain/messages/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function messageHandlers(_services: Services): Handlers<typeof messageContract> {
  return {}; // UNWRITTEN
}
