import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Length as a person counts it: a family emoji is one, and spaces at either end are none. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

/** The opening of a text, on one line. */
export function shorten(text: string, most: number): string {
  const characters = [...splitGraphemes(text.replace(/\s+/g, ' '))];
  return characters.slice(0, most).join('') + (characters.length > most ? '…' : '');
}
