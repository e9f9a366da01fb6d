import { plural } from '@treejobs/domain/text/plural';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../platform/clock';
import { networkOf } from '../../platform/http/network';
import { Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { digest } from './digest';

/**
 * `pair` is one email address from one network. It is the tightest limit and is checked first, so one
 * stranger runs out long before the address does. `network` is loose enough for an office.
 */
export const LIMITS = {
  passwordGuess: { windowMs: 15 * MINUTE_MS, pair: 10, network: 1000, address: 50 },
  codeGuess: { windowMs: DAY_MS, pair: 20, network: 5000, address: 60 },
  codeEmail: { windowMs: HOUR_MS, pair: 10, network: 2000, address: 30 },
};
const SCOPES = ['pair', 'network', 'address'] as const;

export interface Attempt {
  action: keyof typeof LIMITS;
  email: string;
  ip: string;
}

type Needs = Pick<Services, 'db' | 'clock' | 'keys'>;

function countersOf({ keys }: Needs, { action, email, ip }: Attempt) {
  const network = networkOf(ip);
  const parts = { pair: [email, network], network: [network], address: [email] };
  return SCOPES.map((scope) => ({ scope, id: digest(keys, action, scope, ...parts[scope]) }));
}

function tooMany(waitMs: number): Refusal {
  const wait =
    waitMs > HOUR_MS
      ? plural(Math.ceil(waitMs / HOUR_MS), 'hour')
      : plural(Math.ceil(waitMs / MINUTE_MS), 'minute');
  return new Refusal('too_many_attempts', `Too many attempts. Try again in ${wait}.`, {
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });
}

/** Adds one to a counter, and refuses once it is over its limit for the window. */
export async function countUse(services: Needs, id: string, limit: number, windowMs: number) {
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

/** Counts an attempt before it is judged, so that guesses sent in parallel can't all slip under a limit. */
export async function countAttempt(services: Needs, attempt: Attempt): Promise<void> {
  const limits = LIMITS[attempt.action];
  for (const { scope, id } of countersOf(services, attempt)) {
    await countUse(services, id, limits[scope], limits.windowMs);
  }
}

/** A right answer was not a guess. */
export async function uncountAttempt(services: Needs, attempt: Attempt): Promise<void> {
  for (const { id } of countersOf(services, attempt)) {
    await services.db
      .updateTable('throttles')
      .set((row) => ({ count: row('count', '-', 1) }))
      .where('id', '=', id)
      .where('count', '>', 0)
      .execute();
  }
}

/** For someone who has just proved that the address is theirs. */
export async function forgiveAddress(services: Needs, attempt: Attempt): Promise<void> {
  for (const { scope, id } of countersOf(services, attempt)) {
    if (scope !== 'network') await services.db.deleteFrom('throttles').where('id', '=', id).execute();
  }
}
