/** A business's own team don't apply for its jobs, so it says which of them are on one. */
import type { StaffMember } from '@treejobs/domain/audits/contract';
import type { Credential } from '@treejobs/domain/credentials/contract';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { hasEnded } from '@treejobs/domain/jobs/rules';
import { type Db, lockRow, type Row } from '../../platform/database/database';
import { inTransaction } from '../../platform/database/transaction';
import { invalidInput, notFound, Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { credentialsOf } from '../credentials/queries';
import { jobById, lockJob } from '../jobs/rows';
import { closeEntry, openEntry } from './booking-changes';
import { bookingsRunningOn, excusedFrom, requirementsFor, shortNamesOf } from './bookings';

type Needs = Pick<Services, 'db' | 'clock'>;

interface Seat {
  businessId: string;
  userId: string;
}

const standingOn = (db: Db, jobId: string) =>
  db
    .selectFrom('auditEntries')
    .select(['id', 'jobId', 'workerId', 'firstDay', 'isOwnStaff', 'excusedTypes'])
    .where('jobId', '=', jobId)
    .where('cancelledAt', 'is', null);

export async function hasOwnStaff(db: Db, jobId: string): Promise<boolean> {
  const entries = db.selectFrom('auditEntries').select('id').where('jobId', '=', jobId);
  return (await entries.where('isOwnStaff', '=', 1).executeTakeFirst()) !== undefined;
}

/** All that the job could ask of one of the team. */
const ticketsFor = (job: Row<'jobs'>, held: Credential[], day: CalendarDay) =>
  requirementsFor({ ...job, isOwnStaff: 1, excusedTypes: '[]' }, held, day);

export async function listStaff({ db, clock }: Needs, jobId: string): Promise<StaffMember[]> {
  const today = clock.today();
  const job = await jobById(db, jobId);
  const [team, entries] = await Promise.all([
    db
      .selectFrom('teamMembers')
      .innerJoin('users', 'users.id', 'teamMembers.userId')
      .select(['users.id', 'users.displayName'])
      .where('teamMembers.businessId', '=', job.businessId)
      .orderBy('users.displayName')
      .orderBy('users.id')
      .execute(),
    standingOn(db, jobId).execute(),
  ]);
  const ids = team.map(({ id }) => id);
  const held = await credentialsOf(db, ids, today);
  return team.flatMap(({ id, displayName }) => {
    const entry = entries.find(({ workerId }) => workerId === id);
    // Booked before they joined the team, and on the audit as such.
    if (entry && !entry.isOwnStaff) return [];
    const excused = entry ? excusedFrom(entry) : [];
    const tickets = ticketsFor(job, held.get(id) ?? [], today).map(({ type, label, state }) => ({
      type,
      label,
      isHeld: state === 'held',
    }));
    const lacking = tickets.filter(({ type, isHeld }) => !isHeld && !excused.includes(type));
    return {
      id,
      displayName: displayName ?? '',
      isOnJob: entry !== undefined,
      tickets,
      lacks: shortNamesOf(lacking.map(({ type }) => type)),
      notAskedFor: shortNamesOf(excused),
    };
  });
}

/** Gives the job, and this person's entry if they have one. The team's lock keeps them in it meanwhile. */
async function lockForChange({ db, clock }: Needs, jobId: string, { businessId, userId }: Seat) {
  await lockRow(db, 'businesses', businessId);
  const job = await lockJob(db, jobId);
  if (job.status === 'draft') throw new Refusal('conflict', 'Publish this job before you put staff on it.');
  if (hasEnded(job, clock.today())) {
    throw new Refusal('conflict', "This job has ended, so who was on it can't be changed.");
  }
  return { job, entry: await standingOn(db, jobId).where('workerId', '=', userId).executeTakeFirst() };
}

export function putOnJob(services: Needs, jobId: string, seat: Seat, excused: string[]): Promise<void> {
  return inTransaction(services, async (inside) => {
    const { job, entry } = await lockForChange(inside, jobId, seat);
    const tickets = ticketsFor(job, [], inside.clock.today()).map(({ type }) => type);
    if (excused.some((type) => !tickets.includes(type))) {
      throw invalidInput({ field: 'excused', message: 'Leave out only tickets that this job requires.' });
    }
    const excusedTypes = JSON.stringify(tickets.filter((type) => excused.includes(type)));
    if (entry?.excusedTypes === excusedTypes) return;
    // Changed in place, it could excuse a shortfall that is already on record.
    if (entry)
      throw new Refusal('conflict', 'They are already on this job. Take them off to change their part.');
    await inside.db
      .selectFrom('teamMembers')
      .select('userId')
      .where((eb) => eb.and(seat))
      .executeTakeFirstOrThrow(notFound);
    await openEntry(inside, jobId, seat.userId, { isOwnStaff: 1, excusedTypes });
  });
}

export function takeOffJob(services: Needs, jobId: string, seat: Seat): Promise<void> {
  return inTransaction(services, async (inside) => {
    const { entry } = await lockForChange(inside, jobId, seat);
    if (entry?.isOwnStaff) await closeEntry(inside, entry, 'undone');
  });
}

/** For someone who leaves the team, whose tickets it then stops following. Call it holding the team's lock. */
export async function takeOffEveryJob(services: Needs, { businessId, userId }: Seat): Promise<void> {
  const entries = await bookingsRunningOn(services.db, services.clock.today())
    .where((eb) => eb.and({ businessId, workerId: userId, isOwnStaff: 1 }))
    .execute();
  for (const entry of entries) await closeEntry(services, entry, 'undone');
}
