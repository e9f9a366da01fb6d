import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import type { Db } from '../../platform/database/database';

/** Audit entries of people who still have an account, each with what its job asks for. */
export function bookings(db: Db) {
  return db
    .selectFrom('auditEntries as entry')
    .innerJoin('jobs', 'jobs.id', 'entry.jobId')
    .select(['entry.id', 'entry.jobId', 'entry.applicationId', 'entry.acceptedAt', 'entry.firstDay'])
    .select(['jobs.businessId', 'jobs.title', 'jobs.endDate'])
    .select(['jobs.requiredCertTypes', 'jobs.minPublicLiabilityPence'])
    .select(({ ref }) => ref('entry.workerId').$notNull().as('workerId'))
    .where('entry.workerId', 'is not', null);
}
export type Booking = Awaited<ReturnType<ReturnType<typeof bookings>['execute']>>[number];

/** Those that stand, for jobs that had not ended before this day. */
export function bookingsRunningOn(db: Db, day: CalendarDay) {
  return bookings(db)
    .innerJoin('applications', 'applications.id', 'entry.applicationId')
    .where('applications.status', '=', 'accepted')
    .where('entry.cancelledAt', 'is', null)
    .where((eb) => eb('jobs.endDate', 'is', null).or('jobs.endDate', '>=', day));
}
