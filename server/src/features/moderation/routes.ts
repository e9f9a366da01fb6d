// UNWRITTEN
import type { moderationContract } from '@treejobs/domain/moderation/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function moderationHandlers(_services: Services): Handlers<typeof moderationContract> {
  return {};
}
