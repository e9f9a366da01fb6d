/** What hiring does to a job's audit. Each runs in the transaction that holds the job's lock, after the change. */
import { randomUUID } from 'node:crypto';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { hasEnded } from '@treejobs/domain/jobs/rules';
import type { JsonText } from '../../platform/database/columns';
import { type Db, lockRow, type Row } from '../../platform/database/database';
import type { Services } from '../../services';
import { bookings } from './bookings';
import { takeFirstDayRecords } from './first-day';
import { keepNames, readRequirements, saveRecords } from './records';

type Needs = Pick<Services, 'db' | 'clock'>;

/** The job as it stands, in the words that head an audit. */
export function currentHeading(db: Db, jobId: string) {
  return db
    .selectFrom('jobs')
    .innerJoin('businesses', 'businesses.id', 'jobs.businessId')
    .select(['businesses.name as businessName', 'title', 'jobs.postcode', 'startDate', 'endDate'])
    .where('jobs.id', '=', jobId)
    .executeTakeFirstOrThrow();
}

const firstDayOf = (startDate: CalendarDay, today: CalendarDay) => (startDate < today ? today : startDate);

/** Someone whose application was accepted, or one of the business's own team. */
type Standing = { applicationId: string } | { isOwnStaff: 1; excusedTypes: JsonText };

export async function openEntry(services: Needs, jobId: string, workerId: string, standing: Standing) {
  const { db, clock } = services;
  const today = clock.today();
  // An edit to a credential then falls either before the record, or after it with an alert.
  await lockRow(db, 'users', workerId);

  const heading = await currentHeading(db, jobId);
  await db
    .insertInto('audits')
    .values({ id: randomUUID(), jobId, ...heading })
    .onConflict((conflict) => conflict.column('jobId').doNothing())
    .execute();
  const id = randomUUID();
  await db
    .insertInto('auditEntries')
    .values({
      ...{ id, jobId, workerId },
      ...standing,
      firstDay: firstDayOf(heading.startDate, today),
      acceptedAt: clock.now(),
      hasAcceptanceRecord: 1,
      firstDayRecord: 'due',
    })
    .execute();
  await keepNames(db, id, [workerId]);
  const booking = await bookings(db).where('entry.id', '=', id).executeTakeFirstOrThrow();
  await saveRecords(db, booking, await readRequirements(db, booking, 'acceptance', today));
  await takeFirstDayRecords(services, { workerId });
}

export async function recordAcceptance(services: Needs, applicationId: string): Promise<void> {
  const { jobId, applicantId } = await services.db
    .selectFrom('applications')
    .select(['jobId', 'applicantId'])
    .where('id', '=', applicationId)
    .executeTakeFirstOrThrow();
  await openEntry(services, jobId, applicantId, { applicationId });
}

/** What is undone leaves no trace, unless a first day had come. What is cancelled always stays, marked. */
export async function closeEntry(
  services: Needs,
  entry: Pick<Row<'auditEntries'>, 'id' | 'jobId' | 'firstDay'>,
  how: 'undone' | 'cancelled',
): Promise<void> {
  const { db, clock } = services;
  await takeFirstDayRecords(services, { jobId: entry.jobId });

  const records = db.selectFrom('auditRecords').select('id').where('entryId', '=', entry.id);
  const hasBegun = entry.firstDay <= clock.today();
  const mayHaveWorked = hasBegun || (await records.where('moment', '=', 'firstDay').executeTakeFirst());
  if (!mayHaveWorked && how === 'undone') {
    await db.deleteFrom('auditEntries').where('id', '=', entry.id).execute();
    return;
  }
  // A hirer has no call to keep the references of someone who never came.
  if (!mayHaveWorked) await db.deleteFrom('auditReferences').where('recordId', 'in', records).execute();
  await db
    .updateTable('auditEntries')
    .set({ cancelledAt: clock.now(), ...(!hasBegun && { firstDayRecord: 'none' }) })
    .where('id', '=', entry.id)
    .execute();
}

/** For an application that was accepted and no longer is. */
export async function recordBookingEnd(services: Needs, applicationId: string): Promise<void> {
  const entry = await services.db
    .selectFrom('auditEntries as entry')
    .innerJoin('applications', 'applications.id', 'entry.applicationId')
    .select(['entry.id', 'entry.jobId', 'entry.firstDay', 'applications.status'])
    .where('entry.applicationId', '=', applicationId)
    .where('entry.cancelledAt', 'is', null)
    .executeTakeFirst();
  if (entry) await closeEntry(services, entry, entry.status === 'cancelled' ? 'cancelled' : 'undone');
}

/** The heading follows the job's name until it starts, and its place and dates until it ends. */
export async function recordJobChange(services: Needs, jobId: string): Promise<void> {
  const { db, clock } = services;
  const today = clock.today();
  const audit = await db.selectFrom('audits').selectAll().where('jobId', '=', jobId).executeTakeFirst();
  if (!audit) return;
  const { businessName, title, ...terms } = await currentHeading(db, jobId);
  if (hasEnded(audit, today) && hasEnded(terms, today)) return;
  await db
    .updateTable('audits')
    .set({ ...terms, ...(today < audit.startDate && { businessName, title }) })
    .where('id', '=', audit.id)
    .execute();
  if (terms.startDate === audit.startDate) return;

  // A first day that has come keeps its record, or moving the start would wipe a bad one.
  await takeFirstDayRecords(services, { jobId });
  await db
    .updateTable('auditEntries')
    .set({ firstDay: firstDayOf(terms.startDate, today), firstDayRecord: 'due' })
    .where('jobId', '=', jobId)
    .where('cancelledAt', 'is', null)
    .where('workerId', 'is not', null)
    .execute();
}
