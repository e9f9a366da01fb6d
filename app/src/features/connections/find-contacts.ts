import { TRADE_ROLES } from '@treejobs/domain/accounts/roles';
import type { Connection } from '@treejobs/domain/connections/contract';
import { fold } from '@treejobs/domain/text/fold';
import { nameOf } from './queries';

const alphabet = new Intl.Collator('en-GB');

function wordsAbout({ nickname, contact }: Connection): string {
  const roles = contact.tradeRoles.map((role) => TRADE_ROLES[role]);
  return fold([nickname, contact.displayName, contact.district, ...roles].join(' '));
}

/** Those whose nickname, name, trade or district holds every typed word, from A to Z. */
export function findContacts(contacts: Connection[], typed: string): Connection[] {
  const words = fold(typed).split(/[\s,]+/);
  return contacts
    .filter((connection) => {
      const about = wordsAbout(connection);
      return words.every((word) => about.includes(word));
    })
    .sort((a, b) => alphabet.compare(nameOf(a), nameOf(b)));
}
