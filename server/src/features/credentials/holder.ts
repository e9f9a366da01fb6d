import type { OwnerKind } from '@treejobs/domain/credentials/kinds';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { type Db, lockRow } from '../../platform/database/database';
import { Refusal } from '../../platform/http/refusal';
import type { Caller } from '../access/caller';
import { credentialRows, toCredentials } from './queries';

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

export async function credentialsHeldBy(db: Db, ownerId: string, today: CalendarDay) {
  return toCredentials(await credentialRows(db, [ownerId]), today);
}
