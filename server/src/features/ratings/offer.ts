import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Side } from '@treejobs/domain/applications/transitions';
import { type SqlBool, sql } from 'kysely';
import { stretchesOf, type Within } from '../../platform/database/stretches';
import { inTransaction } from '../../platform/database/transaction';
import { membersWith } from '../notifications/members-with';
import { type NotifyNeeds, notify } from '../notifications/notify';
import { canBeRated, readBooking } from './bookings';

const JOBS_AT_A_TIME = 5000;

/** Written with literals, so that the planners can match it to its index. */
const AWAITS_OFFER = sql<SqlBool>`applications.status = 'accepted' and "ratingOfferedAt" is null`;

async function ask(services: NotifyNeeds, id: string, side: Side, userIds: string[]): Promise<void> {
  const { given, job, ratee } = await readBooking(services.db, side, id);
  if (given) return;
  await notify(services, userIds, {
    topic: 'ratings',
    title: `Rate ${ratee.name}`,
    body: `How did "${job.title}" go? Your rating helps ${side === 'hirer' ? 'other hirers' : 'other workers'} decide.`,
    href: `/rate/${id}`,
    key: `rate/${id}`,
    aboutId: ratee.id,
  });
}

/** Marking the row is what stops two servers from both asking. */
async function offerSome(services: NotifyNeeds, within: Within): Promise<void> {
  const due = await services.db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .select(['applications.id', 'applications.applicantId', 'jobs.businessId'])
    .where(within('applications.jobId'))
    .where(AWAITS_OFFER)
    .where(canBeRated(services.clock.today()))
    .execute();
  for (const { id, applicantId, businessId } of due) {
    await inTransaction(services, async (inside) => {
      const { numUpdatedRows } = await inside.db
        .updateTable('applications')
        .set({ ratingOfferedAt: inside.clock.now() })
        .where('id', '=', id)
        .where(AWAITS_OFFER)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) return;
      await ask(inside, id, 'applicant', [applicantId]);
      // The worker may have joined the team since.
      const hirers = await membersWith(inside.db, businessId, 'manageApplicants');
      await ask(
        inside,
        id,
        'hirer',
        hirers.filter((hirerId) => hirerId !== applicantId),
      );
    });
    await letOthersRun();
  }
}

/**
 * Asks both sides of each finished job for a rating. It looks at what has not been offered, and not at the
 * date, so an outage misses nothing.
 */
export async function offerDueRatings(services: NotifyNeeds): Promise<void> {
  for await (const within of stretchesOf(services.db, 'jobs', 'id', JOBS_AT_A_TIME)) {
    await offerSome(services, within);
  }
}
