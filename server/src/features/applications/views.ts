import type { Page, PageQuery } from '@treejobs/domain/api/paging';
import type { Applicant, ApplicantFile, MyApplication } from '@treejobs/domain/applications/contract';
import type { ApplicationStatus } from '@treejobs/domain/applications/transitions';
import { checkCompliance } from '@treejobs/domain/credentials/compliance';
import type { Credential } from '@treejobs/domain/credentials/contract';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import type { InferResult } from 'kysely';
import type { Db, Row } from '../../platform/database/database';
import { pagedByCreation } from '../../platform/database/keyset';
import { toPage } from '../../platform/http/cursor';
import { notFound } from '../../platform/http/refusal';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { credentialsOf, withoutPrivateFields } from '../credentials/queries';
import { cardsById, toCard } from '../jobs/cards';
import { requirementsOf } from '../jobs/columns';
import { photoUrl } from '../media/attach';
import { toApplication } from './records';
import { businessSeesScans } from './scan-access';

type Needs = Pick<Services, 'db' | 'clock'>;

const byCreation = ({ createdAt }: { createdAt: number }) => createdAt;

const jobById = (db: Db, id: string) =>
  db.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);

const withApplicants = (db: Db) =>
  db
    .selectFrom('applications')
    .innerJoin('users', 'users.id', 'applications.applicantId')
    .selectAll('applications')
    .select(['users.displayName', 'users.tradeRoles', 'users.district', 'users.photoId']);

function toApplicant(
  row: InferResult<ReturnType<typeof withApplicants>>[number],
  job: Row<'jobs'>,
  held: Credential[],
  today: CalendarDay,
): Applicant {
  return {
    ...toApplication(row),
    applicant: {
      id: row.applicantId,
      displayName: row.displayName ?? '',
      tradeRoles: JSON.parse(row.tradeRoles),
      district: row.district,
      photoUrl: photoUrl(row.photoId),
    },
    compliance: checkCompliance(requirementsOf(job), held, { today, jobEndDate: job.endDate }),
  };
}

/** Three queries, however long the page. */
export async function listApplicants(
  { db, clock }: Needs,
  which: { jobId: string; applicantId: string | undefined },
  { status, ...paging }: PageQuery & { status?: ApplicationStatus[] },
): Promise<Page<Applicant>> {
  const job = await jobById(db, which.jobId);
  const rows = await withApplicants(db)
    .where((application) => application.and(which))
    .$call((query) => (status?.length ? query.where('applications.status', 'in', status) : query))
    .$call(pagedByCreation('applications', 'asc', paging))
    .execute();
  const { items, nextCursor } = toPage(rows, paging.limit, byCreation);

  const today = clock.today();
  const applicantIds = items.map(({ applicantId }) => applicantId);
  const held = await credentialsOf(db, applicantIds, today);
  return {
    items: items.map((row) => toApplicant(row, job, held.get(row.applicantId) ?? [], today)),
    nextCursor,
  };
}

export async function listMyApplications(
  db: Db,
  caller: Caller,
  paging: PageQuery,
): Promise<Page<MyApplication>> {
  const rows = await db
    .selectFrom('applications')
    .selectAll()
    .where('applicantId', '=', caller.id)
    .$call(pagedByCreation('applications', 'desc', paging))
    .execute();
  const { items, nextCursor } = toPage(rows, paging.limit, byCreation);

  const jobIds = items.map(({ jobId }) => jobId);
  const cards = await cardsById(db, jobIds, caller.home);
  return {
    items: items.flatMap((row) => {
      const job = cards.get(row.jobId);
      return job ? { ...toApplication(row), job } : [];
    }),
    nextCursor,
  };
}

export async function viewApplication(services: Needs, caller: Caller, id: string): Promise<ApplicantFile> {
  const { db, clock } = services;
  const row = await withApplicants(db).where('applications.id', '=', id).executeTakeFirstOrThrow(notFound);
  const job = await jobById(db, row.jobId);
  const today = clock.today();
  const held = (await credentialsOf(db, [row.applicantId], today)).get(row.applicantId) ?? [];
  const canOpenScans = await businessSeesScans(services, job.businessId, row.applicantId);
  return {
    ...toApplicant(row, job, held, today),
    job: toCard(job, caller.home),
    credentials: canOpenScans || row.applicantId === caller.id ? held : held.map(withoutPrivateFields),
    canOpenScans,
  };
}
