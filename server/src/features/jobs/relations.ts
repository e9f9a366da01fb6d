import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import type { Relations } from '../access/gate';
import { findApplication } from '../applications/records';
import { findInvitation } from '../staffing/invitation-records';
import { isListed } from './listing';

export function jobRelations(services: Services): Relations<'jobHirer' | 'jobViewer'> {
  const { db } = services;

  async function jobHirer({ business }: Caller, id: string) {
    if (!business) return false;
    const job = await db.selectFrom('jobs').select('businessId').where('id', '=', id).executeTakeFirst();
    return job?.businessId === business.id;
  }

  return {
    jobHirer,
    /** Off the lists, a job is still open to its own team and to those who applied or were invited. */
    jobViewer: async (caller, id) =>
      (await isListed(services, id)) ||
      (await jobHirer(caller, id)) ||
      (await findApplication(db, id, caller.id)) !== undefined ||
      (await findInvitation(db, id, caller.id)) !== undefined,
  };
}
