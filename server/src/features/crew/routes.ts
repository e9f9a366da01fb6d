// UNWRITTEN
import type { crewContract } from '@treejobs/domain/crew/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function crewHandlers(_services: Services): Handlers<typeof crewContract> {
  return {};
}
