import type { Page, PageQuery } from '@treejobs/domain/api/paging';
import type { Side } from '@treejobs/domain/applications/transitions';
import { addDays, type CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { STAND_IN_PREFIX } from '@treejobs/domain/privacy/stand-in';
import type { Booking } from '@treejobs/domain/ratings/contract';
import { OPEN_ENDED_WAIT_DAYS } from '@treejobs/domain/ratings/rules';
import { type InferResult, type SqlBool, sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import { pagedByCreation } from '../../platform/database/keyset';
import { toPage } from '../../platform/http/cursor';
import { notFound } from '../../platform/http/refusal';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { photoUrl } from '../media/attach';

type Needs = Pick<Services, 'db' | 'clock'>;

/** Applications with their job, both parties, and whatever one side has said of the other. */
function bookings(db: Db, side: Side) {
  return db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .innerJoin('businesses', 'businesses.id', 'jobs.businessId')
    .innerJoin('users', 'users.id', 'applications.applicantId')
    .leftJoin('ratings', (join) =>
      join.onRef('ratings.applicationId', '=', 'applications.id').on('ratings.side', '=', side),
    )
    .select(['applications.id', 'applications.status', 'applications.createdAt', 'applications.applicantId'])
    .select(['applications.jobId', 'jobs.title', 'jobs.startDate', 'jobs.endDate', 'jobs.businessId'])
    .select(['businesses.name as businessName', 'businesses.logoId', 'users.displayName', 'users.photoId'])
    .select(['ratings.stars', 'ratings.comment']);
}

function toBooking(row: InferResult<ReturnType<typeof bookings>>[number], side: Side): Booking {
  const { id, status, jobId, title, startDate, endDate, stars, comment } = row;
  return {
    id,
    status,
    job: { id: jobId, title, startDate, endDate },
    ratee:
      side === 'hirer'
        ? { id: row.applicantId, kind: 'user', name: row.displayName ?? '', photoUrl: photoUrl(row.photoId) }
        : { id: row.businessId, kind: 'business', name: row.businessName, photoUrl: photoUrl(row.logoId) },
    given: stars === null ? null : { stars, comment },
  };
}

/** The domain's `isRatable`, for applications joined to their jobs. Both sides must still be here. */
export function canBeRated(today: CalendarDay) {
  const gone = `${STAND_IN_PREFIX}%`;
  return sql<SqlBool>`applications.status = 'accepted'
    and applications."applicantId" not like ${gone} and jobs."businessId" not like ${gone}
    and (jobs."endDate" < ${today}
    or (jobs."endDate" is null and jobs."startDate" <= ${addDays(today, -OPEN_ENDED_WAIT_DAYS)}))`;
}

export async function readBooking(db: Db, side: Side, id: string): Promise<Booking> {
  const row = await bookings(db, side).where('applications.id', '=', id).executeTakeFirstOrThrow(notFound);
  return toBooking(row, side);
}

function dueFrom({ db, clock }: Needs, side: Side) {
  return bookings(db, side).where(canBeRated(clock.today())).where('ratings.id', 'is', null);
}

/** One query for each side, since an `or` across the two tables would keep both off their indexes. */
export async function listDue(
  services: Needs,
  { id, business }: Caller,
  { jobId, ...paging }: PageQuery & { jobId?: string },
): Promise<Page<Booking>> {
  const unrated = (side: Side) =>
    dueFrom(services, side)
      .$call((query) => (jobId ? query.where('applications.jobId', '=', jobId) : query))
      .$call(pagedByCreation('applications', 'desc', paging));

  const worked = await unrated('applicant').where('applications.applicantId', '=', id).execute();
  const hired = business?.permissions.manageApplicants
    ? await unrated('hirer')
        .where('jobs.businessId', '=', business.id)
        .where('applications.applicantId', '!=', id)
        .execute()
    : [];
  const rows = [...worked, ...hired].sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1));
  const { items, nextCursor } = toPage(rows, paging.limit, ({ createdAt }) => createdAt);
  return {
    items: items.map((row) => toBooking(row, row.applicantId === id ? 'applicant' : 'hirer')),
    nextCursor,
  };
}

/** Which of these applications wait for one side's rating. */
export async function dueAmong(services: Needs, side: Side, applicationIds: string[]): Promise<Set<string>> {
  if (applicationIds.length === 0) return new Set();
  const due = await dueFrom(services, side).where('applications.id', 'in', applicationIds).execute();
  return new Set(due.map(({ id }) => id));
}
