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
    /** These tell two records apart only where both have them. */
    details: isKit ? [] : [record.issuedOn, key(record.reference)],
    isOneOfMany: isKit && !tag,
  };
}

/**
 * Gives a test of whether each record in turn is new: neither held, nor given before. Kit with no serial
 * number is counted, so that three karabiners in a sheet are three, however often it is imported.
 */
export function newcomerTest(held: readonly Compared[]): (record: Compared) => boolean {
  const byIdentity = new Map<string, ReturnType<typeof comparable>[]>();
  function alike({ identity }: { identity: string }) {
    const known = byIdentity.get(identity) ?? [];
    byIdentity.set(identity, known);
    return known;
  }
  for (const one of held.map(comparable)) alike(one).push(one);

  return (record) => {
    const next = comparable(record);
    const known = alike(next);
    const index = known.findIndex(
      ({ types, details }) =>
        types.includes(record.type) &&
        details.every((detail, at) => !detail || !next.details[at] || detail === next.details[at]),
    );
    if (index >= 0 && next.isOneOfMany) known.splice(index, 1);
    if (index < 0 && !next.isOneOfMany) known.push(next);
    return index < 0;
  };
}
