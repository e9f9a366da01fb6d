import { plural } from '@treejobs/domain/text/plural';
import type { Services } from '../../services';
import { HOUR_MS, MINUTE_MS } from '../clock';
import { Refusal } from './refusal';

function tooMany(waitMs: number): Refusal {
  const wait =
    waitMs > HOUR_MS
      ? plural(Math.ceil(waitMs / HOUR_MS), 'hour')
      : plural(Math.ceil(waitMs / MINUTE_MS), 'minute');
  return new Refusal('too_many_attempts', `Too many attempts. Try again in ${wait}.`, {
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });
}

/** Adds one to a counter that every server shares, and refuses once it is over its limit for the window. */
export async function countUse(
  services: Pick<Services, 'db' | 'clock'>,
  id: string,
  limit: number,
  windowMs: number,
) {
  const now = services.clock.now();
  const { count, endsAt } = await services.db
    .insertInto('throttles')
    .values({ id, count: 1, endsAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((row) => {
        const ifOver = row.case().when('throttles.endsAt', '<=', now);
        return {
          count: ifOver
            .then(1)
            .else(row('throttles.count', '+', 1))
            .end(),
          endsAt: ifOver.then(row.ref('excluded.endsAt')).else(row.ref('throttles.endsAt')).end(),
        };
      }),
    )
    .returning(['count', 'endsAt'])
    .executeTakeFirstOrThrow();
  if (count > limit) throw tooMany(endsAt - now);
}
