/** What a change to a job does to its applications. Each runs in the transaction that holds the job's lock. */
import { OPEN_STATUSES } from '@treejobs/domain/applications/transitions';
import type { Row } from '../../platform/database/database';
import type { Services } from '../../services';
import { announce } from './notices';

type Needs = Pick<Services, 'db' | 'clock' | 'live'>;

export async function endOpenApplications(services: Needs, job: Row<'jobs'>): Promise<void> {
  const ended = await services.db
    .updateTable('applications')
    .set({ status: 'rejected', endedByClosure: 1, updatedAt: services.clock.now() })
    .where('jobId', '=', job.id)
    .where('status', 'in', OPEN_STATUSES)
    .returningAll()
    .execute();
  await announce(services, 'closed', 'hirer', job, ended);
}

export async function askToReconfirm(services: Needs, job: Row<'jobs'>): Promise<void> {
  const asked = await services.db
    .updateTable('applications')
    .set({ needsReconfirming: 1, updatedAt: services.clock.now() })
    .where('jobId', '=', job.id)
    .where('status', '=', 'accepted')
    .returningAll()
    .execute();
  await announce(services, 'changed', 'hirer', job, asked);
}
