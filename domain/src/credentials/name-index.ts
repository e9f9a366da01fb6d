import { CREDENTIAL_TYPES, type CredentialType, fullName } from './catalogue';

const JOINING_WORDS = new Set(['a', 'and', 'of', 'in', 'the', 'unit', 'units']);
/** Words around a name that say who awarded it or what it is printed on. */
const WRAPPING =
  /\b(nptc|lantra( awards)?|city (and|&) guilds|c ?& ?g|l(evel)? ?[23]|award|cert(ificate)?( of competence)?|tickets?|card)\b/gi;
/** Where "20-03" needs the zeros of "0020-03". */
const SHORT_AWARD_NUMBER = /\b(?=(14|20|21|39)-[0-2]\d\b)/g;

export function wordsOf(name: string): string[] {
  const plain = name.normalize('NFKC').toLowerCase().replace(/['’]/g, '');
  return plain.replace(SHORT_AWARD_NUMBER, '00').match(/[\p{L}\d]+/gu) ?? [];
}

/** What is left of a name without its case, spacing, punctuation and joining words. */
export function keyOf(name: string): string {
  return wordsOf(name)
    .filter((word, index, words) => !JOINING_WORDS.has(word) || (word === 'a' && index === words.length - 1))
    .join('');
}

export function unwrap(name: string): string {
  return name.replace(WRAPPING, ' ');
}

export function namesOf(type: CredentialType): string[] {
  return [type.id, type.code ?? type.id, type.label, fullName(type), ...type.aliases];
}

/** Built on first use, so that screens which only show labels don't pay for it. */
function index(names: (type: CredentialType) => readonly string[]) {
  let byKey: Map<string, CredentialType[]> | undefined;
  return (key: string): CredentialType[] => {
    if (!byKey) {
      byKey = new Map();
      for (const type of CREDENTIAL_TYPES) {
        for (const name of new Set(names(type).map(keyOf)))
          byKey.set(name, [...(byKey.get(name) ?? []), type]);
      }
    }
    return byKey.get(key) ?? [];
  };
}

export const typesNamed = index(namesOf);
export const typesHintedBy = index(({ hints = [] }) => hints);

/** By what gives a type away in the middle of other words: its code, or a unit or award number. */
export const typesMentionedBy = index(({ code, aliases, hints = [] }) => [
  ...(code ? [code] : []),
  ...[...aliases, ...hints].filter((name) => /^[\d-]+$/.test(name)),
]);
