import { CREDENTIAL_TYPES, type CredentialType, credentialType, fullName } from './catalogue';
import { keyOf, namesOf, typesHintedBy, typesMentionedBy, typesNamed, unwrap, wordsOf } from './name-index';

export type NameMatch =
  /** More than one type means that a list was typed. */
  | { kind: 'exact'; types: CredentialType[] }
  | { kind: 'candidates'; types: CredentialType[] }
  | { kind: 'unknown' };

type Among = readonly CredentialType[];

const CS_LIST = /^(nptc|cs)((cs)?\d\d)+$/;
const NUMBER_RANGE = /(\d\d)\s*[-–]\s*(?:cs)?\s*(\d\d)/gi;
/** Tried in turn, since a title in a list may itself hold "and". The plus of "EFAW+F" separates nothing. */
const SEPARATORS = [/[,;\n]/, /\//, /&|\band\b|\+(?!\s*f(?:orestry)?\b)/i];
/** What the later items of "IPAF 3a/3b" or "UA2.1, 2.2" leave out. */
const SERIES = /^\s*(cs|nptc|ipaf|ua|pa|iso|nrswa)/i;

const within = (among: Among, types: CredentialType[]) => among.filter((type) => types.includes(type));

/** "CS30/31/38", "NPTC 38" and "CS3031". */
function readCsList(typed: string): CredentialType[] | undefined {
  const key = [typed, unwrap(typed)].map(keyOf).find((name) => CS_LIST.test(name));
  // "CS30-32" may be two tickets or three.
  const hasGap = [...typed.matchAll(NUMBER_RANGE)].some(([, from, to]) => Number(to) - Number(from) > 1);
  if (!key || hasGap) return undefined;
  const types = (key.match(/\d\d/g) ?? []).map((number) => credentialType(`cs${number}`));
  return types.every((type) => type !== undefined) ? types : undefined;
}

function readOne(typed: string, among: Among): CredentialType[] | undefined {
  const listed = readCsList(typed);
  if (listed?.every((type) => among.includes(type))) return listed;
  for (const key of [typed, unwrap(typed)].map(keyOf)) {
    if (within(among, typesHintedBy(key)).length > 0) return undefined;
    const [named] = within(among, typesNamed(key));
    if (named) return [named];
  }
  return undefined;
}

function readList(
  typed: string,
  among: Among,
  [separator, ...finer] = SEPARATORS,
): CredentialType[] | undefined {
  const whole = readOne(typed, among);
  if (whole || !separator) return whole;

  const types: CredentialType[] = [];
  let series = '';
  for (const item of typed.split(separator).filter((part) => part.trim())) {
    // The 3 of "UA2.2/3" could be UA2.3 or UA3.
    const inSeries = item.trim().length > 1 ? series + item : item;
    const read = readList(item, among, finer) ?? readList(inSeries, among, finer);
    if (!read) return undefined;
    types.push(...read);
    series = SERIES.exec(item)?.[0] ?? series;
  }
  return types.length > 0 ? types : undefined;
}

function candidatesFor(typed: string, among: Among): CredentialType[] {
  const keys = [typed, unwrap(typed)].map(keyOf);
  const hinted = keys.flatMap((key) => [...typesHintedBy(key), ...typesNamed(key)]);
  if (within(among, hinted).length > 0) return within(among, hinted);

  const isCsNumbers = /^(cs|\d\d$|\d\d\D)/.test(wordsOf(unwrap(typed)).join(' '));
  const mentions = wordsOf(typed).flatMap((word, index, words) => [
    word,
    word + words[index + 1],
    isCsNumbers ? `cs${word}` : word,
  ]);
  return within(among, mentions.flatMap(typesMentionedBy));
}

/** What a name means. Only a certain reading is exact: a ticket is never awarded for a similar name. */
export function matchName(typed: string, among: Among = CREDENTIAL_TYPES): NameMatch {
  const byId = among.filter(({ id }) => id === typed);
  const exact = byId.length > 0 ? byId : readList(typed, among);
  if (exact) return { kind: 'exact', types: [...new Set(exact)] };
  const types = candidatesFor(typed, among);
  return types.length > 0 ? { kind: 'candidates', types } : { kind: 'unknown' };
}

/** For a pick list: what the text means or may mean, then every type with words that start as typed. */
export function searchTypes(typed: string, among: Among = CREDENTIAL_TYPES): CredentialType[] {
  const match = matchName(typed, among);
  const typedWords = wordsOf(typed);
  const typedKey = keyOf(typed);
  const begun = among.filter((type) => {
    const names = [...namesOf(type), ...(type.hints ?? [])];
    const words = names.flatMap(wordsOf);
    return (
      typedWords.every((start) => words.some((word) => word.startsWith(start))) ||
      (typedKey !== '' && names.some((name) => keyOf(name).startsWith(typedKey)))
    );
  });
  return [...new Set([...(match.kind === 'unknown' ? [] : match.types), ...begun])];
}

export function askWhich(typed: string, candidates: CredentialType[]): string {
  return `"${typed}" isn't enough to be sure. Did you mean ${candidates.map(fullName).join('; or ')}?`;
}

export const QUALIFICATIONS = CREDENTIAL_TYPES.filter(({ category }) => category !== 'equipment');

/** The tickets and cards in a list such as "CS30/31/38/39". Nothing, unless it certainly names several. */
export function listedTypes(typed: string): CredentialType[] {
  const match = matchName(typed, QUALIFICATIONS);
  return match.kind === 'exact' && match.types.length > 1 ? match.types : [];
}

/** What was typed to find a ticket, where that is another certain name for it, such as its award number. */
export function wordingWorthKeeping(typed: string, pickedId: string): string {
  const { kind, types } = { types: [], ...matchName(typed) };
  const [type] = types;
  if (kind !== 'exact' || types.length > 1 || type?.id !== pickedId || !type.leastRoute) return '';
  return keyOf(fullName(type)).includes(keyOf(typed)) ? '' : typed.trim();
}

/** A job's required certifications as catalogue ids, in the order given and each once. */
export function readRequirements(names: string[]): { ids: string[] } | { message: string } {
  const ids: string[] = [];
  for (const name of names.map((typed) => typed.trim()).filter(Boolean)) {
    const match = matchName(name, QUALIFICATIONS);
    if (match.kind === 'candidates') return { message: askWhich(name, match.types) };
    if (match.kind === 'unknown') {
      return { message: `"${name}" isn't in our list of certifications. Ask for it in the description.` };
    }
    ids.push(...match.types.flatMap(({ id, isCombined, covers = [] }) => (isCombined ? covers : [id])));
  }
  return { ids: [...new Set(ids)] };
}
