import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Length as a person counts it: a family emoji is one, and spaces at either end are none. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}
