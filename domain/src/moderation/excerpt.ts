import type { Snapshot } from '../admin/contract';
import { shorten } from '../text/characters';

const EXCERPT_CHARACTERS = 80;

/** Enough to know it by, in one line. */
export function excerptOf({ title, text }: Snapshot): string {
  return shorten(title || text || 'Photo', EXCERPT_CHARACTERS);
}
