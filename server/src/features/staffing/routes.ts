// UNWRITTEN
import type { staffingContract } from '@treejobs/domain/staffing/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function staffingHandlers(_services: Services): Handlers<typeof staffingContract> {
  return {};
}
