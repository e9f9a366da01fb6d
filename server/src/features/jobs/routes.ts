import type { jobContract } from '@treejobs/domain/jobs/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function jobHandlers(_services: Services): Handlers<typeof jobContract> {
  return {} as never; // UNWRITTEN
}
