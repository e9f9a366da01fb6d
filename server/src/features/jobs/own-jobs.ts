import type { Page, PageQuery } from '@treejobs/domain/api/paging';
import type { Point } from '@treejobs/domain/geo/distance';
import type { OwnJob } from '@treejobs/domain/jobs/contract';
import type { JobStatus } from '@treejobs/domain/jobs/kinds';
import type { Db } from '../../platform/database/database';
import { fetchPage } from '../../platform/database/keyset';
import { APPLICANT_COUNTS } from '../applications/counts';
import { CARD_COLUMNS, toCard } from './cards';

export async function listOwnJobs(
  db: Db,
  businessId: string,
  origin: Point | null,
  { status, ...paging }: PageQuery & { status?: JobStatus },
): Promise<Page<OwnJob>> {
  const { items, nextCursor } = await db
    .selectFrom('jobs')
    .select([...CARD_COLUMNS, 'places', 'createdAt'])
    .where((job) => job.and({ businessId, status }))
    .$call(fetchPage('jobs', 'desc', paging));
  if (items.length === 0) return { items: [], nextCursor };

  const ids = items.map(({ id }) => id);
  const counts = await db
    .selectFrom('applications')
    .select(['jobId', ...APPLICANT_COUNTS])
    .where('jobId', 'in', ids)
    .groupBy('jobId')
    .execute();
  const none = { applicantCount: 0, newCount: 0, acceptedCount: 0 };
  return {
    items: items.map((job) => ({
      ...toCard(job, origin),
      ...(counts.find(({ jobId }) => jobId === job.id) ?? none),
      places: job.places,
    })),
    nextCursor,
  };
}
