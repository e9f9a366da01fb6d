// UNWRITTEN
import type { adminContract } from '@treejobs/domain/admin/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function adminHandlers(_services: Services): Handlers<typeof adminContract> {
  return {};
}
