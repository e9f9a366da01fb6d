import { OPEN_STATUSES } from '@treejobs/domain/applications/transitions';
import type { ClosurePreview, DeletionPreview } from '@treejobs/domain/privacy/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import { notFound } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { storesStillBilling } from '../payments/end-billing';
import { applicationsInHand, isNotOver } from './in-hand';
import { threadsWith } from './threads';

type Needs = Pick<Services, 'db' | 'clock'>;

async function count<Db, Table extends keyof Db>(
  rows: SelectQueryBuilder<Db, Table, object>,
): Promise<number> {
  const counted = await rows.select(sql<number>`count(*)`.as('count')).$castTo<{ count: number }>().execute();
  return counted[0]?.count ?? 0;
}

export async function previewClosure(services: Needs, businessId: string): Promise<ClosurePreview> {
  const { db, clock } = services;
  const { name, ownerId } = await db
    .selectFrom('businesses')
    .select(['name', 'ownerId'])
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow(notFound);
  const colleagues = await db
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .select(({ fn }) => ['users.id', fn.coalesce('displayName', sql.lit('A new member')).as('displayName')])
    .where('businessId', '=', businessId)
    .where('userId', '!=', ownerId)
    .orderBy('joinedAt')
    .execute();
  const applications = applicationsInHand(services).where('jobs.businessId', '=', businessId);
  const published = db.selectFrom('jobs').where((job) => job.and({ businessId, status: 'published' }));
  return {
    name,
    colleagues,
    stores: await storesStillBilling(db, { businessId }),
    liveJobs: await count(published.where(isNotOver(clock))),
    waitingApplicants: await count(applications.where('applications.status', 'in', OPEN_STATUSES)),
    bookedWorkers: await count(applications.where('applications.status', '=', 'accepted')),
  };
}

export async function previewDeletion(services: Needs, id: string): Promise<DeletionPreview> {
  const { db } = services;
  const owned = await db.selectFrom('businesses').select('id').where('ownerId', '=', id).executeTakeFirst();
  const applications = applicationsInHand(services).where('applicantId', '=', id);
  return {
    ...(await db.selectFrom('users').select('email').where('id', '=', id).executeTakeFirstOrThrow(notFound)),
    ownedBusiness: owned ? await previewClosure(services, owned.id) : null,
    stores: await storesStillBilling(db, { userId: id }),
    bookings: await count(applications.where('applications.status', '=', 'accepted')),
    threads: await count(threadsWith(db, id).where('lastSeq', '>', 0)),
    ratingsGiven: await count(db.selectFrom('ratings').where('raterId', '=', id)),
    tipSites: await count(db.selectFrom('tipSites').where('addedBy', '=', id)),
  };
}
