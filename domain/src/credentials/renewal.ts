import { credentialType, OTHER_TYPE } from './catalogue';
import { meets } from './compliance';
import type { Credential } from './contract';
import { keyOf } from './name-index';
import { byExpiry } from './status';

type Renewable = Pick<
  Credential,
  'id' | 'type' | 'category' | 'writtenAs' | 'issuer' | 'route' | 'issuedOn' | 'expiresOn'
>;

/** The same for a record and its renewals. */
function lineageOf({ type, category, writtenAs, issuer }: Renewable): string {
  if (type === OTHER_TYPE) return `${type} ${category} ${keyOf(writtenAs ?? '')}`;
  return credentialType(type)?.isPerIssuer ? `${type} ${keyOf(issuer ?? '')}` : type;
}

/** A day's attendance doesn't stand in for an assessed ticket, however much later it was. */
const isWeaker = (one: Renewable, other: Renewable) => !meets(one, one.type) && meets(other, other.type);

/** As when first aid is renewed with the forestry unit. A firm holds its safety schemes side by side. */
function isUpgrade(later: Renewable, earlier: Renewable): boolean {
  const isCovered = later.type !== earlier.type && meets(later, earlier.type);
  return isCovered && earlier.expiresOn !== null && earlier.category !== 'accreditation';
}

/**
 * The ids of one owner's records that a later one has replaced, given in the order that they were added.
 * Their dates say which is later, so that logging an old certificate does not displace the current one.
 */
export function replacedIds(records: readonly Renewable[]): Set<string> {
  const latestFirst = [...records]
    .sort((a, b) => byExpiry(a.expiresOn, b.expiresOn) || (a.issuedOn ?? '').localeCompare(b.issuedOn ?? ''))
    .reverse();
  const current: { record: Renewable; lineage: string }[] = [];
  const replaced = new Set<string>();
  for (const record of latestFirst) {
    // Two ropes are two ropes.
    if (record.category === 'equipment') continue;
    const lineage = lineageOf(record);
    const isReplaced = current.some((later) =>
      later.lineage === lineage ? !isWeaker(later.record, record) : isUpgrade(later.record, record),
    );
    if (isReplaced) replaced.add(record.id);
    else current.push({ record, lineage });
  }
  return replaced;
}
