import type { calendarContract } from '@treejobs/domain/calendar/contract';
import { applyTo, postJob } from '../../jobs';
import type { AccessCases } from '../cases';
import { type Cast, EVERYONE, SIGNED_IN, TEAM } from '../cast';

const range = { from: '2028-12-01', to: '2028-12-03' };

async function workersFeed({ worker }: Cast) {
  const { url } = await worker.api('PUT /calendar/feed');
  return { params: { secret: url?.split('/').at(-2) ?? '' } };
}

export const cases: AccessCases<typeof calendarContract> = {
  'GET /calendar': { request: () => ({ query: range }), allowed: SIGNED_IN },
  'PUT /calendar/days': { request: () => ({ body: { ...range, mark: 'busy' } }), allowed: SIGNED_IN },
  'GET /jobs/{id}/clashes': {
    about: 'a draft',
    request: async ({ owner }) => ({ params: { id: (await postJob(owner, { status: 'draft' })).id } }),
    allowed: TEAM,
  },
  'GET /applications/{id}/clashes': {
    request: async ({ owner, worker }) => ({
      params: { id: (await applyTo(worker, await postJob(owner))).id },
    }),
    allowed: ['owner', 'manager'],
    refused: { not_permitted: ['poster'], plan_required: ['lapsedOwner'] },
  },
  'GET /calendar/feed': { allowed: SIGNED_IN },
  'PUT /calendar/feed': { allowed: SIGNED_IN },
  'DELETE /calendar/feed': { allowed: SIGNED_IN },
  'GET /calendar/feeds/{secret}/tree-jobs.ics': { request: workersFeed, allowed: EVERYONE },
};
