import { randomUUID } from 'node:crypto';
import { INVITATION_LIMITS } from '@treejobs/domain/staffing/rules';
import { plural } from '@treejobs/domain/text/plural';
import { DAY_MS } from '../../platform/clock';
import { countRows } from '../../platform/database/count';
import { lockedRow, type Row } from '../../platform/database/database';
import { inTransaction } from '../../platform/database/transaction';
import { notFound, Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { nameOf } from '../accounts/people';
import { describeTerms } from '../applications/notices';
import { findApplication } from '../applications/records';
import { isListed } from '../jobs/listing';
import { lockJob } from '../jobs/rows';
import { membersWith } from '../notifications/members-with';
import { notify } from '../notifications/notify';
import { findInvitation } from './invitation-records';
import { matchesAmong } from './matches';

type Needs = Pick<Services, 'db' | 'clock' | 'config' | 'live' | 'postcodes'>;

async function checkAllowance({ db, clock }: Needs, job: Row<'jobs'>, wanted: number): Promise<void> {
  const sent = db.selectFrom('jobInvitations');
  const forJob = sent.where('jobId', '=', job.id);
  const today = sent.where('businessId', '=', job.businessId).where('createdAt', '>', clock.now() - DAY_MS);
  for (const [counted, limit, scope] of [
    [forJob, INVITATION_LIMITS.perJob, 'for one job'],
    [today, INVITATION_LIMITS.perDay, 'in 24 hours'],
  ] as const) {
    const left = limit - (await countRows(counted));
    if (wanted <= left) continue;
    const rest = left > 0 ? `have ${plural(left, 'invitation')} left` : 'have sent them all';
    throw new Refusal('too_many_attempts', `You can send ${limit} invitations ${scope}, and ${rest}.`);
  }
}

/** Gives the ids of those who now have an invitation. Sending the same again changes nothing. */
export function invite(
  services: Needs,
  hirerId: string,
  jobId: string,
  workerIds: string[],
): Promise<string[]> {
  return inTransaction(services, async (inside) => {
    const { db, clock } = inside;
    const { businessId } = await db
      .selectFrom('jobs')
      .select('businessId')
      .where('id', '=', jobId)
      .executeTakeFirstOrThrow(notFound);
    // The day's allowance spans the business's jobs.
    const { name } = await lockedRow(db, 'businesses', businessId);
    const job = await lockJob(db, jobId);
    if (!(await isListed(inside, jobId))) {
      throw new Refusal('conflict', 'People can be invited only to a published job with a place to fill.');
    }

    const fresh = await matchesAmong(inside, { job, hirerId }, workerIds);
    if (fresh.length > 0) {
      await checkAllowance(inside, job, fresh.length);
      await db
        .insertInto('jobInvitations')
        .values(
          fresh.map((workerId) => ({
            id: randomUUID(),
            jobId,
            businessId,
            workerId,
            createdAt: clock.now(),
          })),
        )
        .execute();

      await notify(inside, fresh, {
        topic: 'jobInvitations',
        title: `Invitation: ${job.title}`,
        body: `${name} would like you to apply.\n\n${describeTerms(job, clock.today())}`,
        href: `/jobs/${jobId}`,
        aboutId: businessId,
      });
    }
    const invited = await db
      .selectFrom('jobInvitations')
      .select('workerId')
      .where('jobId', '=', jobId)
      .where('workerId', 'in', workerIds)
      .execute();
    return invited.map(({ workerId }) => workerId);
  });
}

export function decline(services: Needs, jobId: string, workerId: string): Promise<void> {
  return inTransaction(services, async (inside) => {
    const { db, clock } = inside;
    const job = await lockJob(db, jobId);
    if (await findApplication(db, jobId, workerId)) {
      throw new Refusal('conflict', 'You have applied for this job. Withdraw your application instead.');
    }
    const invitation = await findInvitation(db, jobId, workerId);
    if (!invitation || invitation.declinedAt !== null) return;

    await db
      .updateTable('jobInvitations')
      .set({ declinedAt: clock.now() })
      .where('id', '=', invitation.id)
      .execute();

    await notify(inside, await membersWith(db, job.businessId, 'manageApplicants'), {
      topic: 'applicants',
      title: `Invitation declined: ${job.title}`,
      body: `${await nameOf(db, workerId)} can't do this one.`,
      href: `/jobs/${jobId}`,
      aboutId: workerId,
    });
  });
}
