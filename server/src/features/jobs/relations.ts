import type { JobRelation } from '@treejobs/domain/jobs/contract';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import type { Relations } from '../access/gate';
import { findApplication } from '../applications/records';
import { isListed } from './listing';

export function jobRelations(services: Services): Relations<JobRelation> {
  const { db } = services;

  async function jobHirer({ business }: Caller, id: string) {
    if (!business) return false;
    const job = await db.selectFrom('jobs').select('businessId').where('id', '=', id).executeTakeFirst();
    return job?.businessId === business.id;
  }

  async function isInvited(caller: Caller, jobId: string) {
    const invitation = await db
      .selectFrom('jobInvitations')
      .innerJoin('jobs', 'jobs.id', 'jobInvitations.jobId')
      .select('jobs.id')
      .where((row) => row.and({ jobId, workerId: caller.id, status: 'published' }))
      .executeTakeFirst();
    return invitation !== undefined;
  }

  return {
    jobHirer,
    /** Off the lists, a job is still open to its own team and to those who applied, and until it closes to those invited. */
    jobViewer: async (caller, id) =>
      (await isListed(services, id)) ||
      (await jobHirer(caller, id)) ||
      (await findApplication(db, id, caller.id)) !== undefined ||
      (await isInvited(caller, id)),
  };
}
