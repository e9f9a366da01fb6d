import type { postcodeContract } from '@treejobs/domain/postcodes/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function postcodeHandlers(_services: Services): Handlers<typeof postcodeContract> {
  return {} as never; // UNWRITTEN
}
