import { randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { type Clock, DAY_MS } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { requireNotSuspended } from '../moderation/standing';

export const SESSION_LIFE_MS = 180 * DAY_MS;
export const SESSION_IDLE_MS = 30 * DAY_MS;

const ALGORITHM = 'HS256';
const AUDIENCE = 'treejobs';

export interface Sessions {
  /** Records a session and returns its token. The token works only while that row exists. */
  start(trx: Db, userId: string): Promise<string>;
  /** The session id in a token that we signed and that has not expired. */
  verify(token: string): Promise<string | undefined>;
}

export async function createSessions(secret: Uint8Array<ArrayBuffer>, clock: Clock): Promise<Sessions> {
  const key = await crypto.subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  return {
    async start(trx, userId) {
      await requireNotSuspended(trx, userId);
      const id = randomUUID();
      const now = clock.now();
      await trx.insertInto('sessions').values({ id, userId, createdAt: now, lastSeenAt: now }).execute();
      return new SignJWT()
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(userId)
        .setJti(id)
        .setAudience(AUDIENCE)
        .setIssuedAt(new Date(now))
        .setExpirationTime(new Date(now + SESSION_LIFE_MS))
        .sign(key);
    },
    verify: (token) =>
      jwtVerify(token, key, {
        algorithms: [ALGORITHM],
        audience: AUDIENCE,
        currentDate: new Date(clock.now()),
      }).then(
        ({ payload }) => payload.jti,
        () => undefined,
      ),
  };
}
