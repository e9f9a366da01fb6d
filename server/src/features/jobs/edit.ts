import { randomUUID } from 'node:crypto';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import type { JobFields } from '@treejobs/domain/jobs/contract';
import { hasEnded, scheduleProblem } from '@treejobs/domain/jobs/rules';
import { plural } from '@treejobs/domain/text/plural';
import type { Db } from '../../platform/database/database';
import { inTransaction } from '../../platform/database/transaction';
import { invalidInput, Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { countApplicants } from '../applications/counts';
import { askToReconfirm, endOpenApplications } from '../applications/job-changes';
import {
  encodedColumns,
  type JobFacts,
  placeColumns,
  requirementsOf,
  withCoverRequired,
  withSearchColumns,
} from './columns';
import { lockJob } from './lock';

type Needs = Pick<Services, 'db' | 'clock' | 'postcodes' | 'live'>;

/** What an accepted worker agreed to. */
const TERMS = ['budgetPence', 'budgetUnit', 'postcode', 'startDate', 'endDate'] as const;

const conflictOver = (field: keyof JobFields, message: string) =>
  new Refusal('conflict', message, { errors: [{ field, message }] });

function checkDates(before: JobFacts | undefined, job: JobFacts, today: CalendarDay): void {
  const problem = scheduleProblem(job);
  if (problem) throw invalidInput(problem);
  const ranItsCourse = before?.status === 'published' && before.endDate === job.endDate;
  if (job.status === 'published' && hasEnded(job, today) && !ranItsCourse) {
    throw invalidInput({ field: 'endDate', message: 'A published job must end today or later.' });
  }
}

function checkStatus(before: JobFacts, { status }: JobFacts): void {
  if (before.status === 'draft' && status === 'closed') {
    throw conflictOver('status', "A draft can't be closed. Publish it or delete it.");
  }
  if (before.status === 'published' && status === 'draft') {
    throw conflictOver('status', "A published job can't go back to being a draft. Close it instead.");
  }
}

async function checkAgainstApplicants(trx: Db, before: JobFacts, job: JobFacts): Promise<void> {
  const { applicantCount, acceptedCount } = await countApplicants(trx, job.id);
  const asSet = (version: JobFacts) => requirementsOf(version).sort().join();
  if (applicantCount > 0 && asSet(before) !== asSet(job)) {
    throw conflictOver('requiredCertTypes', "The required tickets can't change once someone has applied.");
  }
  if (applicantCount > 0 && before.minPublicLiabilityPence !== job.minPublicLiabilityPence) {
    throw conflictOver('minPublicLiabilityPence', "The minimum cover can't change once someone has applied.");
  }
  if (job.places < acceptedCount) {
    const message = `You have accepted ${plural(acceptedCount, 'worker')}, so keep at least that many places.`;
    throw conflictOver('places', message);
  }
}

/** Returns the new job's id. */
export async function postJob(
  { db, clock, postcodes }: Omit<Needs, 'live'>,
  poster: Pick<JobFacts, 'businessId' | 'postedBy'>,
  fields: JobFields,
): Promise<string> {
  const { status = 'draft', description = '', endDate = null, places = 1 } = fields;
  if (status === 'closed') {
    throw invalidInput({ field: 'status', message: 'Publish a new job, or save it as a draft.' });
  }
  const job: JobFacts = {
    minPublicLiabilityPence: null,
    ...fields,
    ...poster,
    id: randomUUID(),
    status,
    description,
    endDate,
    places,
    requiredCertTypes: '[]',
    kitProvided: 0,
    ...encodedColumns(fields),
    ...(await placeColumns(postcodes, fields.postcode)),
    publishedAt: status === 'published' ? clock.now() : null,
    createdAt: clock.now(),
  };
  checkDates(undefined, job, clock.today());
  await db
    .insertInto('jobs')
    .values(withSearchColumns(withCoverRequired(job, fields)))
    .execute();
  return job.id;
}

export async function editJob(services: Needs, id: string, fields: Partial<JobFields>): Promise<void> {
  const { requiredCertTypes: _names, kitProvided: _isProvided, ...plain } = fields;
  const place = fields.postcode === undefined ? {} : await placeColumns(services.postcodes, fields.postcode);
  const changes = { ...plain, ...encodedColumns(fields), ...place };

  await inTransaction(services, async (inside) => {
    const { db, clock } = inside;
    const before = await lockJob(db, id);
    const job = withCoverRequired({ ...before, ...changes }, fields);
    const changed = (Object.keys(job) as (keyof JobFacts)[]).filter((key) => job[key] !== before[key]);
    if (changed.length === 0) return;

    if (before.status === 'closed') {
      throw new Refusal('conflict', "A closed job can't be changed. Duplicate it to post it again.");
    }
    checkStatus(before, job);
    checkDates(before, job, clock.today());
    await checkAgainstApplicants(db, before, job);

    if (job.status === 'published') job.publishedAt ??= clock.now();
    await db.updateTable('jobs').set(withSearchColumns(job)).where('id', '=', id).execute();
    if (job.status === 'closed') await endOpenApplications(inside, job);
    if (TERMS.some((term) => changed.includes(term))) await askToReconfirm(inside, job);
  });
}

export function deleteDraft(services: Pick<Services, 'db'>, id: string): Promise<void> {
  return inTransaction(services, async ({ db }) => {
    const { status } = await lockJob(db, id);
    if (status !== 'draft') {
      throw new Refusal('conflict', 'Only a draft can be deleted. Close a published job to take it down.');
    }
    await db.deleteFrom('jobs').where('id', '=', id).execute();
  });
}
