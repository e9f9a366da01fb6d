import { timingSafeEqual } from 'node:crypto';
import type { Keys } from '../../platform/keys';
import { digest } from '../accounts/digest';

const PROOF_LENGTH = 32;

/** The id and a keyed proof of it. The owner can be shown it again, though no table holds it. */
export const secretOf = (keys: Keys, id: string) =>
  id +
  Buffer.from(digest(keys, 'pack', id), 'base64url')
    .toString('hex')
    .slice(0, PROOF_LENGTH);

export function packIdIn(keys: Keys, secret: string): string | undefined {
  const id = secret.slice(0, -PROOF_LENGTH);
  const [given, expected] = [Buffer.from(secret), Buffer.from(secretOf(keys, id))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? id : undefined;
}
