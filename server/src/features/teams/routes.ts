import type { teamContract } from '@treejobs/domain/teams/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function teamHandlers(_services: Services): Handlers<typeof teamContract> {
  return {}; // UNWRITTEN
}
