/** Which changes a job may take. */
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import type { JobFields } from '@treejobs/domain/jobs/contract';
import { hasEnded, scheduleProblem, TERMS_ARE_FIXED } from '@treejobs/domain/jobs/rules';
import { isRatable } from '@treejobs/domain/ratings/rules';
import { plural } from '@treejobs/domain/text/plural';
import type { Db } from '../../platform/database/database';
import { invalidInput, Refusal, refusalBeside } from '../../platform/http/refusal';
import { countApplicants } from '../applications/counts';
import { hasOwnStaff } from '../audits/own-staff';
import { type JobFacts, requirementsOf } from './columns';

const DATES = ['startDate', 'endDate'] as const;

/** What an accepted worker agreed to. */
export const TERMS = ['budgetPence', 'budgetUnit', 'postcode', ...DATES] as const;

const conflictOver = (field: keyof JobFields, message: string) => refusalBeside(field, 'conflict', message);

export function checkDates(before: JobFacts | undefined, job: JobFacts, today: CalendarDay): void {
  const problem = scheduleProblem(job);
  if (problem) throw invalidInput(problem);
  const ranItsCourse = before?.status === 'published' && before.endDate === job.endDate;
  if (job.status === 'published' && hasEnded(job, today) && !ranItsCourse) {
    throw invalidInput({ field: 'endDate', message: 'A published job must end today or later.' });
  }
}

function checkStatus(before: JobFacts, { status }: JobFacts): void {
  if (before.status === 'closed') {
    throw new Refusal('conflict', "A closed job can't be changed. Duplicate it to post it again.");
  }
  if (before.status === 'draft' && status === 'closed') {
    throw conflictOver('status', "A draft can't be closed. Publish it or delete it.");
  }
  if (before.status === 'published' && status === 'draft') {
    throw conflictOver('status', "A published job can't go back to being a draft. Close it instead.");
  }
}

/** Ratings and audits go by a job's dates, so a hirer who could rewrite the past could dodge either. */
function checkAgainstBookings(before: JobFacts, job: JobFacts, today: CalendarDay, isRated: boolean): void {
  const isChanged = (term: (typeof TERMS)[number]) => job[term] !== before[term];
  const rewritten = hasEnded(before, today) && TERMS.find(isChanged);
  if (rewritten) throw conflictOver(rewritten, TERMS_ARE_FIXED);
  for (const date of DATES.filter(isChanged)) {
    if (isRated && isRatable('accepted', before, today)) {
      throw conflictOver(date, 'This post is open for ratings, so its dates are fixed.');
    }
    const day = job[date];
    if (day !== null && day < today) {
      throw conflictOver(date, "Someone is booked, so this date can't be moved into the past.");
    }
  }
}

async function checkAgainstApplicants(
  trx: Db,
  before: JobFacts,
  job: JobFacts,
  today: CalendarDay,
): Promise<void> {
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
  const isRated = acceptedCount > 0;
  if (isRated || (await hasOwnStaff(trx, job.id))) checkAgainstBookings(before, job, today, isRated);
}

/** Call it holding the job's lock. */
export async function checkEdit(trx: Db, before: JobFacts, job: JobFacts, today: CalendarDay): Promise<void> {
  checkStatus(before, job);
  checkDates(before, job, today);
  await checkAgainstApplicants(trx, before, job, today);
}
