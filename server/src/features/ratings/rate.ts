import { randomUUID } from 'node:crypto';
import type { Side } from '@treejobs/domain/applications/transitions';
import { isStandIn } from '@treejobs/domain/privacy/stand-in';
import type { Rating, RatingFields } from '@treejobs/domain/ratings/contract';
import { whyNotRatable } from '@treejobs/domain/ratings/rules';
import { toIso } from '../../platform/clock';
import { inTransaction } from '../../platform/database/transaction';
import { Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { lockJob } from '../jobs/rows';
import { requireDecent } from '../moderation/wording';
import { readBooking } from './bookings';

interface Rater {
  raterId: string;
  side: Side;
}

export async function rate(
  services: Pick<Services, 'db' | 'clock'>,
  { raterId, side }: Rater,
  applicationId: string,
  { stars, comment = null }: RatingFields,
): Promise<Rating> {
  await requireDecent({ comment }, 'comment');
  return inTransaction(services, async ({ db, clock }) => {
    // A cancellation or a change of dates takes the same lock.
    await lockJob(db, (await readBooking(db, side, applicationId)).job.id);
    const { status, job, ratee } = await readBooking(db, side, applicationId);
    if (isStandIn(ratee.id)) throw new Refusal('conflict', "They have left Tree Jobs, so can't be rated.");
    const obstacle = whyNotRatable(status, job, clock.today());
    if (obstacle) throw new Refusal('conflict', obstacle);

    const rating = { id: randomUUID(), applicationId, raterId, rateeId: ratee.id, stars, comment };
    const saved = await db
      .insertInto('ratings')
      .values({ ...rating, side, createdAt: clock.now() })
      .onConflict((conflict) => conflict.columns(['applicationId', 'side']).doNothing())
      .returning('createdAt')
      .executeTakeFirst();
    if (saved) return { ...rating, createdAt: toIso(saved.createdAt) };
    const who = side === 'hirer' ? 'Your business has' : 'You have';
    throw new Refusal('conflict', `${who} already rated ${ratee.name} for this job.`);
  });
}
