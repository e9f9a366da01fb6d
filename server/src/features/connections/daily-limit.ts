import { plural } from '@treejobs/domain/text/plural';
import { DAY_MS, HOUR_MS } from '../../platform/clock';
import { Refusal } from '../../platform/http/refusal';

/** `madeAt` holds the instants of the last day's rows. Room is made when the earliest is a day old. */
export function refusePastDailyLimit(madeAt: number[], limit: number, things: string, now: number): void {
  if (madeAt.length < limit) return;
  const waitMs = Math.min(...madeAt) + DAY_MS - now;
  const wait = plural(Math.ceil(waitMs / HOUR_MS), 'hour');
  throw new Refusal('too_many_attempts', `That's ${limit} ${things} in a day. Try again in ${wait}.`, {
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });
}
