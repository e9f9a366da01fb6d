/**
 * Text search that both databases run alike. A word matches where a word starts: "ash" is not in "brash".
 *
 * The text is too long for an index, and reading it from every row in range is slow. So each row also has
 * a signature, a Bloom filter of how its words begin, which the search indexes do hold. It never rules out
 * a match, and it spares reading most of the rows that are not one.
 */
import { type SqlBool, sql } from 'kysely';

const IGNORED = /[\p{M}\p{Cf}'‘’]/gu;
/** Letters and digits part, so that "CS38" and "cs 38" read alike. Other signs stand for themselves. */
const PIECE = /\p{L}+|\p{N}+|[^\s,.;:!?()"“”/\p{Pd}]/gu;

/** Stored signatures depend on these and on `toSignature`: a change needs a migration that rewrites them. */
const SIGNATURE_COLUMNS = ['sig0', 'sig1', 'sig2', 'sig3', 'sig4', 'sig5', 'sig6', 'sig7'] as const;
/** As many as a JavaScript number holds exactly. */
const BITS_A_COLUMN = 53;
const BITS_A_PREFIX = 3;
const PREFIX_LENGTHS = [3, 5];

export type Signature = Record<(typeof SIGNATURE_COLUMNS)[number], number>;

/** The form to store text in: no case, accents or punctuation, and a space before each word. */
export function toSearchText(text: string): string {
  const pieces = text.normalize('NFKD').toLowerCase().replace(IGNORED, '').match(PIECE) ?? [];
  return pieces.map((piece) => ` ${piece}`).join('');
}

/** By FNV-1a. */
function hashOf(prefix: string): number {
  let hash = 0x811c9dc5;
  for (const character of prefix) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193) >>> 0;
  return hash;
}

export function toSignature(searchText: string): Signature {
  const bits = new Uint8Array(SIGNATURE_COLUMNS.length * BITS_A_COLUMN);
  for (const word of searchText.split(' ')) {
    for (const length of PREFIX_LENGTHS) {
      if (word.length < length) continue;
      // The hash is read as digits, each of which names a bit.
      let digits = hashOf(word.slice(0, length));
      for (let digit = 0; digit < BITS_A_PREFIX; digit++) {
        bits[digits % bits.length] = 1;
        digits = Math.floor(digits / bits.length);
      }
    }
  }
  const numberIn = (column: number) =>
    bits
      .subarray(column * BITS_A_COLUMN, (column + 1) * BITS_A_COLUMN)
      .reduceRight((sum, bit) => 2 * sum + bit, 0);
  return Object.fromEntries(SIGNATURE_COLUMNS.map((name, column) => [name, numberIn(column)])) as Signature;
}

/** What was typed, as the pieces that a row's search text must all contain. */
export function wordsIn(typed: string): string[] {
  return [...new Set(typed.split(/[\s,]+/).map(toSearchText))].filter(Boolean);
}

/** Conditions on a table that has a `Signature` of at least the words in this column. */
export function hasEveryWord(table: string, column: string, typed: string) {
  const words = wordsIn(typed);
  if (words.length === 0) return [];

  const mayMatch = Object.entries(toSignature(words.join(''))).flatMap(([name, mask]) =>
    mask === 0 ? [] : sql<SqlBool>`(${sql.ref(name)} & ${mask}) = ${mask}`,
  );
  const matches = words.map(
    (word) => sql`${sql.ref(column)} like ${`%${word.replace(/[%_\\]/g, '\\$&')}%`} escape '\\'`,
  );
  // As a subquery, the text is fetched only for rows that have passed every test that the index can answer.
  const doesMatch = sql<SqlBool>`(select ${sql.join(matches, sql` and `)}
    from ${sql.table(table)} as worded where worded.id = ${sql.ref(`${table}.id`)})`;
  return [...mayMatch, doesMatch];
}
