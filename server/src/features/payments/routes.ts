// UNWRITTEN
import type { paymentContract } from '@treejobs/domain/payments/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function paymentHandlers(_services: Services): Handlers<typeof paymentContract> {
  return {};
}
