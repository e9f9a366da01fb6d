import { credentialType, OTHER_TYPE } from './catalogue';
import type { Credential } from './contract';
import { keyOf } from './name-index';
import { byExpiry } from './status';

type Renewable = Pick<
  Credential,
  'id' | 'type' | 'category' | 'writtenAs' | 'issuer' | 'issuedOn' | 'expiresOn'
>;

/** The same for a record and its renewals. Two ropes are two ropes, so equipment is only ever itself. */
function lineageOf({ id, type, category, writtenAs, issuer }: Renewable): string {
  if (category === 'equipment') return id;
  if (type === OTHER_TYPE) return `${type} ${category} ${keyOf(writtenAs ?? '')}`;
  return credentialType(type)?.isPerIssuer ? `${type} ${keyOf(issuer ?? '')}` : type;
}

/**
 * The ids of one owner's records that a later one has replaced, given in the order that they were added.
 * Their dates say which is later, so that logging an old certificate does not displace the current one.
 */
export function replacedIds(records: readonly Renewable[]): Set<string> {
  const oldestFirst = [...records].sort(
    (a, b) => byExpiry(a.expiresOn, b.expiresOn) || (a.issuedOn ?? '').localeCompare(b.issuedOn ?? ''),
  );
  const current = new Set(new Map(oldestFirst.map((record) => [lineageOf(record), record.id])).values());
  return new Set(records.map(({ id }) => id).filter((id) => !current.has(id)));
}
