import { credentialType } from '@treejobs/domain/credentials/catalogue';
import type { Credential } from '@treejobs/domain/credentials/contract';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import type { Db } from '../../platform/database/database';
import { jobCompliance } from '../jobs/compliance';
import { isNotOverBy } from '../jobs/listing';

/** Audit entries of people who still have an account, each with what its job asks for. */
export function bookings(db: Db) {
  return db
    .selectFrom('auditEntries as entry')
    .innerJoin('jobs', 'jobs.id', 'entry.jobId')
    .select(['entry.id', 'entry.jobId', 'entry.applicationId', 'entry.isOwnStaff'])
    .select(['entry.acceptedAt', 'entry.firstDay'])
    .select(['jobs.businessId', 'jobs.title', 'jobs.endDate'])
    .select(['jobs.requiredCertTypes', 'jobs.minPublicLiabilityPence'])
    .select(({ ref }) => ref('entry.workerId').$notNull().as('workerId'))
    .where('entry.workerId', 'is not', null);
}
export type Booking = Awaited<ReturnType<ReturnType<typeof bookings>['execute']>>[number];

/** Those that stand, for jobs that had not ended before this day. */
export function bookingsRunningOn(db: Db, day: CalendarDay) {
  return bookings(db)
    .leftJoin('applications', 'applications.id', 'entry.applicationId')
    .where((eb) => eb('applications.status', '=', 'accepted').or('entry.isOwnStaff', '=', 1))
    .where('entry.cancelledAt', 'is', null)
    .where(isNotOverBy(day));
}

type Asked = Parameters<typeof jobCompliance>[0] & Pick<Booking, 'isOwnStaff'>;

/** What the job asks of this person, against what they hold. Own staff work under the business's insurance. */
export function requirementsFor(booking: Asked, held: readonly Credential[], day: CalendarDay) {
  return jobCompliance(booking, held, day).requirements.filter(
    ({ type }) => !booking.isOwnStaff || credentialType(type)?.category !== 'insurance',
  );
}
