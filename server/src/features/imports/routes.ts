// UNWRITTEN
import type { importContract } from '@treejobs/domain/imports/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function importHandlers(_services: Services): Handlers<typeof importContract> {
  return {};
}
