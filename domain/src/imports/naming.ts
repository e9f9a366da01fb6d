/** What an entry is. A ticket is taken only from a certain name, or from the holder's own answer. */
import { type CredentialType, credentialType, OTHER_TYPE } from '../credentials/catalogue';
import type { CredentialCategory } from '../credentials/kinds';
import { keyOf, typesNamed, wordsOf } from '../credentials/name-index';
import { matchName, QUALIFICATIONS } from '../credentials/names';

import type { Values } from './entries';
import { KIT_FIELDS } from './headings';

export interface Kind {
  type: string;
  category: CredentialCategory;
}

/** The answer that keeps a name as it is written. */
export const asWritten = (category: CredentialCategory) => `${OTHER_TYPE}:${category}`;

const toKind = ({ id, category }: CredentialType): Kind => ({ type: id, category });

export function kindAnswered(answer: string): Kind {
  const type = credentialType(answer);
  return type ? toKind(type) : { type: OTHER_TYPE, category: answer.split(':')[1] as CredentialCategory };
}

function ticketsIn(name: string): CredentialType[] | undefined {
  const match = matchName(name, QUALIFICATIONS);
  return match.kind === 'exact' ? match.types : undefined;
}

/** By a phrase's last words, so that "Sequoia harness" is a harness and "Rope wrench" is not a rope. */
function kitIn(name: string): CredentialType | undefined {
  const phrases = name
    .split(/[,(:]| [-–] /)
    .map((phrase) => wordsOf(phrase).filter((word) => !/\d|^mm?$/.test(word)));
  const endings = phrases.flatMap((words) => [3, 2, 1].map((count) => words.slice(-count).join(' ')));
  return endings
    .flatMap((ending) => [ending, ending.replace(/s$/, '')].map(keyOf).flatMap(typesNamed))
    .find(({ category }) => category === 'equipment');
}

export function identify(
  values: Values,
  isKitTable: boolean,
): { kinds: Kind[] } | { candidates: CredentialType[] } {
  const { name = '', wording = '' } = values;
  const hasKitDetails = KIT_FIELDS.some((field) => values[field]);
  const kit = kitIn(name) ?? kitIn(wording);
  if (kit && hasKitDetails) return { kinds: [toKind(kit)] };

  const tickets = ticketsIn(name) ?? ticketsIn(wording);

  if (hasKitDetails && !tickets) {
    const match = matchName(name, QUALIFICATIONS);
    // "First aid" with a due date is a doubtful ticket, though it shares its columns with kit.
    if (match.kind === 'candidates' && !values.examinedOn) return { candidates: match.types };
    return { kinds: [{ type: OTHER_TYPE, category: 'equipment' }] };
  }
  // "Chipper" is a ticket and a machine.
  if (tickets) return isKitTable && kit ? { candidates: [...tickets, kit] } : { kinds: tickets.map(toKind) };
  const match = matchName(name);
  if (match.kind === 'exact') return { kinds: match.types.map(toKind) };
  return {
    candidates: [...new Set([...(match.kind === 'unknown' ? [] : match.types), ...(kit ? [kit] : [])])],
  };
}
