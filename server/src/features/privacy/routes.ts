// UNWRITTEN
import type { privacyContract } from '@treejobs/domain/privacy/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function privacyHandlers(_services: Services): Handlers<typeof privacyContract> {
  return {};
}
