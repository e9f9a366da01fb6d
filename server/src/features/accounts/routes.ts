import type { accountContract } from '@treejobs/domain/accounts/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function accountHandlers(_services: Services): Handlers<typeof accountContract> {
  return {} as never; // UNWRITTEN
}
