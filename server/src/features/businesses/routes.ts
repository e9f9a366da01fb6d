import type { businessContract } from '@treejobs/domain/businesses/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';
import { startBusiness } from './start-business';

export function businessHandlers(services: Services): Handlers<typeof businessContract> {
  return {
    'POST /businesses': ({ caller, body }) => startBusiness(services, caller.id, body.name),
    'PATCH /businesses/{id}': ({ params, body }) =>
      services.db
        .updateTable('businesses')
        .set(body)
        .where('id', '=', params.id)
        .returningAll()
        .executeTakeFirstOrThrow(),
  };
}
