import type { Booking } from '@treejobs/domain/calendar/contract';
import { daysTaken } from '@treejobs/domain/calendar/days';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import type { Point } from '@treejobs/domain/geo/distance';
import type { Db } from '../../platform/database/database';
import { CARD_COLUMNS, toCard } from '../jobs/cards';
import { isNotOverBy } from '../jobs/listing';

export const SCHEDULE_COLUMNS = ['id', 'startDate', 'endDate', 'employmentType', 'budgetUnit'] as const;

/** Bookings are read from the applications each time, so an edit or a cancellation needs no upkeep here. */
export function acceptedJobs(db: Db, userId: string, notOverBy: CalendarDay) {
  return db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .where('applications.applicantId', '=', userId)
    .where('applications.status', '=', 'accepted')
    .where(isNotOverBy(notOverBy));
}

/** One person's accepted jobs that take any of these days, which are in order. */
export async function bookingsOn(
  db: Db,
  { id, home }: { id: string; home: Point | null },
  days: CalendarDay[],
): Promise<Booking[]> {
  if (!days[0]) return [];
  const jobs = await acceptedJobs(db, id, days[0])
    .select(CARD_COLUMNS.map((column) => `jobs.${column}` as const))
    .orderBy('jobs.startDate')
    .orderBy('jobs.id')
    .execute();
  return jobs
    .map((job) => ({ job: toCard(job, home), days: daysTaken(job, days) }))
    .filter((booking) => booking.days.length > 0);
}
