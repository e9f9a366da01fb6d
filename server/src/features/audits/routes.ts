// UNWRITTEN
import type { auditContract } from '@treejobs/domain/audits/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function auditHandlers(_services: Services): Handlers<typeof auditContract> {
  return {};
}
