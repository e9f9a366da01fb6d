import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Snapshot } from '../admin/contract';

const EXCERPT_CHARACTERS = 80;

/** Enough to know it by, in one line. */
export function excerptOf({ title, text }: Snapshot): string {
  const characters = [...splitGraphemes(title || text.replace(/\s+/g, ' ') || 'Photo')];
  const opening = characters.slice(0, EXCERPT_CHARACTERS).join('');
  return characters.length > EXCERPT_CHARACTERS ? `${opening}…` : opening;
}
