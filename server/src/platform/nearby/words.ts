/** Text search that both databases run alike. A word matches where a word starts: "ash" is not in "brash". */
import { type SqlBool, sql } from 'kysely';

const IGNORED = /[\p{M}\p{Cf}'‘’]/gu;
/** Letters and digits part, so that "CS38" and "cs 38" read alike. Other signs stand for themselves. */
const PIECE = /\p{L}+|\p{N}+|[^\s,.;:!?()"“”/\p{Pd}]/gu;

/** What to store for `hasEveryWord`: no case, accents or punctuation, and a space before each word. */
export function toSearchText(text: string): string {
  const pieces = text.normalize('NFKD').toLowerCase().replace(IGNORED, '').match(PIECE) ?? [];
  return pieces.map((piece) => ` ${piece}`).join('');
}

export function hasEveryWord(column: string, typed: string) {
  const words = new Set(typed.split(/[\s,]+/).map(toSearchText));
  words.delete('');
  return [...words].map(
    (word) => sql<SqlBool>`${sql.ref(column)} like ${`%${word.replace(/[%_\\]/g, '\\$&')}%`} escape '\\'`,
  );
}
