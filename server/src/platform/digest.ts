import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Keys } from './keys';

/** Keyed, because a plain hash of a six-digit code or an IP address is undone by trying them all. */
export function digest(keys: Keys, ...parts: string[]): string {
  return createHmac('sha256', keys.digests).update(JSON.stringify(parts)).digest('base64url');
}

/** Takes as long however much of a guess is right. */
export function isSameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
