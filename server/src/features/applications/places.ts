/** How a job's places fill and free. Each of these runs in the transaction that holds the job's lock. */
import { OPEN_STATUSES } from '@treejobs/domain/applications/transitions';
import { takesApplications } from '@treejobs/domain/jobs/rules';
import { toFlag } from '../../platform/database/columns';
import type { Db, Row } from '../../platform/database/database';
import { Refusal } from '../../platform/http/refusal';
import type { NotifyNeeds } from '../notifications/notify';
import { countApplicants } from './counts';
import { announce } from './notices';

export async function checkPlaceIsFree(trx: Db, job: Row<'jobs'>): Promise<void> {
  const { acceptedCount } = await countApplicants(trx, job.id);
  if (acceptedCount < job.places) return;
  const filled = job.places === 1 ? "This job's one place is" : `All ${job.places} places on this job are`;
  throw new Refusal('conflict', `${filled} filled. Raise the number of places to accept someone else.`);
}

/**
 * Call it after anything that changes the places or who is accepted. It takes the job off the list or puts it
 * back, and tells those who are waiting, apart from the application whose move this follows.
 */
export async function settlePlaces(services: NotifyNeeds, job: Row<'jobs'>, movedId?: string): Promise<void> {
  const { db, clock } = services;
  const { acceptedCount } = await countApplicants(db, job.id);
  const isFull = toFlag(acceptedCount >= job.places);
  if (isFull === job.isFull) return;
  await db.updateTable('jobs').set({ isFull }).where('id', '=', job.id).execute();
  if (!takesApplications(job, clock.today())) return;

  const waiting = await db
    .selectFrom('applications')
    .selectAll()
    .where('jobId', '=', job.id)
    .where('status', 'in', OPEN_STATUSES)
    .execute();
  const reserves = waiting.filter(({ id }) => id !== movedId);
  await announce(services, isFull ? 'reserve' : 'placeFreed', 'hirer', job, reserves);
}
