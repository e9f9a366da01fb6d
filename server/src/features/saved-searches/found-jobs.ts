import type { Page, PageQuery } from '@treejobs/domain/api/paging';
import type { FoundJob } from '@treejobs/domain/jobs/contract';
import { pagedByCreation } from '../../platform/database/keyset';
import { toPage } from '../../platform/http/cursor';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { markedCardsById } from '../jobs/cards';
import { walletOf } from '../jobs/search';
import { listedJobs } from './matching';

/** Where a digest leads: the jobs that someone's searches have found, while they are still listed. */
export async function listFoundJobs(
  services: Pick<Services, 'db' | 'clock' | 'config'>,
  caller: Caller,
  query: PageQuery,
): Promise<Page<FoundJob>> {
  const { db } = services;
  const alerts = listedJobs(services)
    .innerJoin('jobAlerts', 'jobAlerts.jobId', 'jobs.id')
    .select(['jobs.id', 'jobAlerts.createdAt'])
    .where('jobAlerts.userId', '=', caller.id);
  const found = await db
    .selectFrom(alerts.as('found'))
    .selectAll()
    .$call(pagedByCreation('found', 'desc', query))
    .execute();
  const { items, nextCursor } = toPage(found, query.limit, ({ createdAt }) => createdAt);
  const ids = items.map(({ id }) => id);
  const cards = await markedCardsById(db, ids, caller.home, await walletOf(services, caller));
  return { items: ids.flatMap((id) => cards.get(id) ?? []), nextCursor };
}
