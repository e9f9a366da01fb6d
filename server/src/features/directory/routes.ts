import type { directoryContract } from '@treejobs/domain/directory/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';
import { searchBusinesses } from './businesses';
import { readProfile } from './profile';
import { searchWorkers } from './workers';

export function directoryHandlers(services: Services): Handlers<typeof directoryContract> {
  return {
    'GET /users/{id}': ({ params }) => readProfile(services, params.id),
    'GET /workers': ({ caller, query }) => searchWorkers(services, caller, query),
    'GET /businesses': ({ caller, query }) => searchBusinesses(services, caller, query),
  };
}
