import { credentialType, OTHER_TYPE } from '../credentials/catalogue';
import type { Credential } from '../credentials/contract';
import { keyOf } from '../credentials/name-index';

type Compared = Pick<Credential, 'type'> &
  Partial<
    Pick<
      Credential,
      'category' | 'writtenAs' | 'reference' | 'issuer' | 'serialNumber' | 'issuedOn' | 'expiresOn'
    >
  >;

/** A record with its texts reduced to what tells it from another. */
function comparable(record: Compared) {
  const key = (text: string | null | undefined) => keyOf(text ?? '');
  const type = credentialType(record.type);
  const isKit = record.category === 'equipment';
  const tag = key(record.serialNumber) || key(record.reference);
  const wording = key(record.writtenAs) || key(type?.label);
  const name = record.type === OTHER_TYPE ? wording : type?.isPerIssuer && key(record.issuer);
  return {
    types: [record.type, ...(type?.isCombined ? (type.covers ?? []) : [])],
    identity: JSON.stringify(isKit ? [tag, !tag && wording] : [name, record.expiresOn ?? null]),
    isOneOfMany: isKit && !tag,
  };
}

/** These tell two records apart only where both have them. */
const detailsOf = ({ category, issuedOn, reference }: Compared) =>
  category === 'equipment' ? [] : [issuedOn, keyOf(reference ?? '')];

/**
 * Gives a search, for each record in turn, for the one that it repeats: held, or given before. Kit with no serial
 * number is counted, so that three karabiners in a sheet are three, however often it is imported.
 */
export function repeatFinder<Held extends Compared>(
  held: readonly Held[],
): (record: Held) => Held | undefined {
  const byIdentity = new Map<string, { record: Held; types: string[] }[]>();
  function alike(identity: string) {
    const known = byIdentity.get(identity) ?? [];
    byIdentity.set(identity, known);
    return known;
  }
  for (const record of held) {
    const { identity, types } = comparable(record);
    alike(identity).push({ record, types });
  }

  return (record) => {
    const { identity, types, isOneOfMany } = comparable(record);
    const known = alike(identity);
    const details = detailsOf(record);
    const earlier = known.find(
      (one) =>
        one.types.includes(record.type) &&
        detailsOf(one.record).every((detail, at) => !detail || !details[at] || detail === details[at]),
    );
    if (earlier && isOneOfMany) known.splice(known.indexOf(earlier), 1);
    if (!earlier && !isOneOfMany) known.push({ record, types });
    return earlier?.record;
  };
}
