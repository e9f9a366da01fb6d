import { digest, isSameSecret } from '../../platform/digest';
import type { Keys } from '../../platform/keys';

const PROOF_LENGTH = 32;

/** The id and a keyed proof of it. The owner can be shown it again, though no table holds it. */
export const secretOf = (keys: Keys, id: string) =>
  id +
  Buffer.from(digest(keys, 'pack', id), 'base64url')
    .toString('hex')
    .slice(0, PROOF_LENGTH);

export function packIdIn(keys: Keys, secret: string): string | undefined {
  const id = secret.slice(0, -PROOF_LENGTH);
  return isSameSecret(secret, secretOf(keys, id)) ? id : undefined;
}
