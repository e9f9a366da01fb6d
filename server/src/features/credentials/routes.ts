import type { credentialContract } from '@treejobs/domain/credentials/contract';
import { readCursor, toPage } from '../../platform/http/cursor';
import type { Handlers } from '../../platform/http/handlers';
import { notFound } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { addCredential, deleteCredential, editCredential } from './changes';
import { credentialRows, toCredentials } from './queries';

export function credentialHandlers(services: Services): Handlers<typeof credentialContract> {
  const { db, clock } = services;

  /** An owner's records are few, and all are needed to tell which are replaced. */
  const readAll = async (ownerId: string) =>
    toCredentials(await credentialRows(db, [ownerId]), clock.today());

  async function readOne(ownerId: string, id: string) {
    const credential = (await readAll(ownerId)).find((held) => held.id === id);
    if (!credential) throw notFound();
    return credential;
  }

  return {
    'GET /credentials': async ({ caller, query }) => {
      const last = readCursor(query.cursor);
      const unread = (await readAll(caller.id)).filter(
        ({ createdAt, id }) => !last || createdAt < last.value || (createdAt === last.value && id < last.id),
      );
      return toPage(unread.reverse(), query.limit, ({ createdAt }) => createdAt);
    },
    'POST /credentials': async ({ caller, body }) =>
      readOne(caller.id, await addCredential(services, caller.id, body)),
    'GET /credentials/{id}': ({ caller, params }) => readOne(caller.id, params.id),
    'PATCH /credentials/{id}': async ({ caller, params, body }) => {
      await editCredential(services, caller.id, params.id, body);
      return readOne(caller.id, params.id);
    },
    'DELETE /credentials/{id}': ({ caller, params }) => deleteCredential(services, caller.id, params.id),
  };
}
