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

/** Stored signatures depend on these and on `bitsOf`: a change needs a migration that rewrites them. */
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

/** By FNV-1a, whose 32 bits are read as digits. */
function bitsOf(prefix: string): number[] {
  let hash = 0x811c9dc5;
  for (const character of prefix) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193) >>> 0;
  const size = SIGNATURE_COLUMNS.length * BITS_A_COLUMN;
  return Array.from({ length: BITS_A_PREFIX }, (_, digit) => Math.floor(hash / size ** digit) % size);
}

export function toSignature(searchText: string): Signature {
  const prefixes = searchText
    .split(' ')
    .flatMap((word) =>
      PREFIX_LENGTHS.flatMap((length) => (word.length < length ? [] : word.slice(0, length))),
    );
  const bits = [...new Set(prefixes.flatMap(bitsOf))];
  const numberIn = (column: number) =>
    bits.reduce(
      (sum, bit) => (Math.floor(bit / BITS_A_COLUMN) === column ? sum + 2 ** (bit % BITS_A_COLUMN) : sum),
      0,
    );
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
