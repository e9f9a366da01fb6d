import type { Audit, AuditedRequirement, AuditedWorker, AuditRecord } from '@treejobs/domain/audits/contract';
import { dayStatus } from '@treejobs/domain/credentials/status';
import { londonDay } from '@treejobs/domain/dates/calendar-day';
import { toIso } from '../../platform/clock';
import type { Db, Row } from '../../platform/database/database';
import type { Services } from '../../services';
import { currentHeading } from './booking-changes';
import { takeFirstDayRecords } from './first-day';

type Entry = Row<'auditEntries'> & { name: string | null };
type Stored = Awaited<ReturnType<typeof recordsOf>>[number];

function recordsOf(db: Db, jobId: string) {
  return db
    .selectFrom('auditRecords as record')
    .innerJoin('auditEntries as entry', 'entry.id', 'record.entryId')
    .innerJoin('audits', 'audits.jobId', 'entry.jobId')
    .leftJoin('auditReferences', 'auditReferences.recordId', 'record.id')
    .leftJoin('auditNames as checker', (join) =>
      join.onRef('checker.entryId', '=', 'entry.id').onRef('checker.userId', '=', 'record.checkedBy'),
    )
    .selectAll('record')
    .select(['auditReferences.reference', 'checker.name as checkerName', 'audits.endDate'])
    .where('entry.jobId', '=', jobId)
    .orderBy('record.day')
    .orderBy('record.position')
    .execute();
}

function entriesOf(db: Db, jobId: string): Promise<Entry[]> {
  return db
    .selectFrom('auditEntries as entry')
    .leftJoin('auditNames as worker', (join) =>
      join.onRef('worker.entryId', '=', 'entry.id').onRef('worker.userId', '=', 'entry.workerId'),
    )
    .selectAll('entry')
    .select('worker.name')
    .where('entry.jobId', '=', jobId)
    .orderBy('entry.acceptedAt')
    .orderBy('entry.id')
    .execute();
}

/** Accepted by a server that had yet to be upgraded. An audit must never leave out someone who was booked. */
async function unrecordedWorkers(db: Db, jobId: string): Promise<AuditedWorker[]> {
  const accepted = await db
    .selectFrom('applications')
    .innerJoin('users', 'users.id', 'applications.applicantId')
    .leftJoin('auditEntries as entry', 'entry.applicationId', 'applications.id')
    .select(['applications.id', 'users.displayName as name'])
    .where('applications.jobId', '=', jobId)
    .where('applications.status', '=', 'accepted')
    .where('entry.id', 'is', null)
    .orderBy('applications.id')
    .execute();
  const records = (['acceptance', 'firstDay'] as const).map(
    (moment): AuditRecord => ({ moment, day: null, gap: 'notTaken', requirements: [] }),
  );
  return accepted.map((worker) => ({ ...worker, acceptedAt: null, cancelledAt: null, records }));
}

function toRequirement({
  checkerName,
  checkedAt,
  checkUndoneAt,
  endDate,
  ...stored
}: Stored): AuditedRequirement {
  return {
    ...stored,
    lapsesBeforeJobEnds:
      stored.state === 'held' && endDate !== null && dayStatus(stored.expiresOn, endDate) === 'expired',
    updatedAt: toIso(stored.updatedAt),
    check:
      checkedAt === null ? null : { by: checkerName, at: toIso(checkedAt), undoneAt: toIso(checkUndoneAt) },
  };
}

function firstDayGap({ firstDayRecord, firstDay, cancelledAt, workerId }: Entry): AuditRecord['gap'] {
  if (firstDayRecord === 'taken') return null;
  if (cancelledAt !== null && londonDay(cancelledAt) < firstDay) return 'cancelled';
  if (firstDayRecord === 'none') return 'notTaken';
  return workerId === null ? 'accountDeleted' : 'notYet';
}

function toWorker(entry: Entry, stored: Stored[]): AuditedWorker {
  const { id, name, firstDay, hasAcceptanceRecord } = entry;
  const atAcceptance = stored.filter(({ moment }) => moment === 'acceptance');
  const onFirstDays = stored.filter(({ moment }) => moment === 'firstDay');
  const on = (day: string) => onFirstDays.filter((record) => record.day === day).map(toRequirement);
  const earlierDays = [...new Set(onFirstDays.map(({ day }) => day))].filter((day) => day !== firstDay);
  return {
    id,
    name,
    acceptedAt: hasAcceptanceRecord ? toIso(entry.acceptedAt) : null,
    cancelledAt: toIso(entry.cancelledAt),
    records: [
      {
        moment: 'acceptance',
        day: hasAcceptanceRecord ? londonDay(entry.acceptedAt) : null,
        gap: hasAcceptanceRecord ? null : 'notTaken',
        requirements: atAcceptance.map(toRequirement),
      },
      ...earlierDays.map(
        (day): AuditRecord => ({ moment: 'earlierFirstDay', day, gap: null, requirements: on(day) }),
      ),
      { moment: 'firstDay', day: firstDay, gap: firstDayGap(entry), requirements: on(firstDay) },
    ],
  };
}

export async function readAudit(services: Pick<Services, 'db' | 'clock'>, jobId: string): Promise<Audit> {
  const { db } = services;
  await takeFirstDayRecords(services, { jobId });
  const [heading, entries, records, unrecorded] = await Promise.all([
    db.selectFrom('audits').selectAll().where('jobId', '=', jobId).executeTakeFirst(),
    entriesOf(db, jobId),
    recordsOf(db, jobId),
    unrecordedWorkers(db, jobId),
  ]);
  const recordsFor = ({ id }: Entry) => records.filter(({ entryId }) => entryId === id);
  return {
    jobId,
    ...(heading ?? (await currentHeading(db, jobId))),
    workers: [...unrecorded, ...entries.map((entry) => toWorker(entry, recordsFor(entry)))],
  };
}
