import type { Point } from '@treejobs/domain/geo/distance';
import type { FullJob, Job } from '@treejobs/domain/jobs/contract';
import { hasEnded } from '@treejobs/domain/jobs/rules';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/refusal';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { countApplicants } from '../applications/counts';
import { findApplication, toApplication } from '../applications/records';
import { credentialsHeldBy } from '../credentials/queries';
import { findInvitation } from '../staffing/invitation-records';
import { toCard } from './cards';
import { requirementsOf } from './columns';
import { jobCompliance } from './compliance';

type Needs = Pick<Services, 'db' | 'clock'>;

async function readJob(db: Db, caller: Caller, id: string, origin: Point | null) {
  const job = await db
    .selectFrom('jobs')
    .innerJoin('businesses', 'businesses.id', 'jobs.businessId')
    .selectAll('jobs')
    .select('businesses.name as businessName')
    .where('jobs.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const mine = await findApplication(db, id, caller.id);
  const invitation = mine ? undefined : await findInvitation(db, id, caller.id);
  const answer = invitation?.declinedAt ? ('declined' as const) : ('open' as const);
  return {
    job,
    summary: {
      ...toCard(job, origin),
      myApplication: mine ? toApplication(mine) : null,
      myInvitation: invitation ? answer : null,
    },
    isOwn: job.businessId === caller.business?.id,
  };
}

async function toFullJob(
  { db, clock }: Needs,
  caller: Caller,
  { job, summary, isOwn }: Awaited<ReturnType<typeof readJob>>,
): Promise<FullJob> {
  const today = clock.today();
  const held = await credentialsHeldBy(db, caller.id, today);
  const counts = isOwn ? await countApplicants(db, job.id) : undefined;
  return {
    ...summary,
    locked: false,
    businessId: job.businessId,
    businessName: job.businessName,
    postedBy: job.postedBy,
    description: job.description,
    jobType: job.jobType,
    experience: job.experience,
    postcode: job.postcode,
    places: job.places,
    requiredCertTypes: requirementsOf(job),
    minPublicLiabilityPence: job.minPublicLiabilityPence,
    kitProvided: job.kitProvided === 1,
    compliance: jobCompliance(job, held, today),
    applicantCount: counts?.applicantCount ?? null,
    acceptedCount: counts?.acceptedCount ?? null,
  };
}

export async function viewJob(
  services: Needs,
  caller: Caller,
  id: string,
  origin: Point | null,
): Promise<Job> {
  const read = await readJob(services.db, caller, id, origin);
  const isBooked =
    read.summary.myApplication?.status === 'accepted' && !hasEnded(read.job, services.clock.today());
  const seesDetails = read.isOwn || isBooked || caller.features.includes('jobDetails');
  return seesDetails ? toFullJob(services, caller, read) : { ...read.summary, locked: true };
}

/** A job as the member who has just saved it sees it. */
export async function viewSavedJob(services: Needs, caller: Caller, id: string): Promise<FullJob> {
  return toFullJob(services, caller, await readJob(services.db, caller, id, caller.home));
}
