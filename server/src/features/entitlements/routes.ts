import type { entitlementContract } from '@treejobs/domain/entitlements/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function entitlementHandlers(_services: Services): Handlers<typeof entitlementContract> {
  return {} as never; // UNWRITTEN
}
