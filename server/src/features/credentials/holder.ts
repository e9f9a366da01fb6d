import type { OwnerKind } from '@treejobs/domain/credentials/kinds';
import { type Db, lockRow } from '../../platform/database/database';
import { Refusal } from '../../platform/http/refusal';
import type { Caller } from '../access/caller';

/** Whose credentials these are, and the person who is acting for them. */
export interface Holder {
  ownerId: string;
  ownerKind: OwnerKind;
  userId: string;
}

export const inPerson = (userId: string): Holder => ({ ownerId: userId, ownerKind: 'user', userId });

export function holderFor({ id, business }: Caller, ownerKind: OwnerKind = 'user'): Holder {
  if (ownerKind === 'user') return inPerson(id);
  if (!business) throw new Refusal('not_permitted', 'Set up your business first.');
  return { ownerId: business.id, ownerKind, userId: id };
}

/** The person's row is held for a business too, since it guards the scans that they uploaded. */
export async function lockHolder(trx: Db, { ownerId, ownerKind, userId }: Holder): Promise<void> {
  if (ownerKind === 'business') await lockRow(trx, 'businesses', ownerId);
  await lockRow(trx, 'users', userId);
}
