import type { cpdContract } from '@treejobs/domain/cpd/contract';
import { createOnce } from '../../platform/database/create-once';
import type { Handlers } from '../../platform/http/handlers';
import { notFound } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { addEntry, editEntry, latestFirst, listEntries, toEntry } from './entries';
import { exportLog } from './export';
import { cpdByMonth, cpdTotals } from './totals';

export function cpdHandlers(services: Services): Handlers<typeof cpdContract> {
  const { db, clock } = services;
  return {
    'GET /cpd': ({ caller, query }) => listEntries(db, caller.id, query),
    'GET /cpd/summary': async ({ caller }) => {
      const today = clock.today();
      return { ...(await cpdTotals(db, caller.id, today)), months: await cpdByMonth(db, caller.id, today) };
    },
    'GET /cpd/export': ({ caller }) => exportLog(db, caller.id),
    'POST /cpd': ({ caller, body: { id: chosenId, ...fields } }) =>
      createOnce(db, 'cpdEntries', chosenId, {
        owner: { userId: caller.id },
        create: (id) => addEntry(services, caller.id, fields, id),
        revise: (id) => editEntry(services, id, fields),
      }),
    'GET /cpd/{id}': async ({ caller, params }) =>
      toEntry(await latestFirst(db, caller.id).where('id', '=', params.id).executeTakeFirstOrThrow(notFound)),
    'PATCH /cpd/{id}': ({ params, body }) => editEntry(services, params.id, body),
    'DELETE /cpd/{id}': async ({ params }) => {
      await db.deleteFrom('cpdEntries').where('id', '=', params.id).execute();
    },
  };
}
