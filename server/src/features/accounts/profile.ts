import type { Me, Profile } from '@treejobs/domain/accounts/contract';
import { toIso } from '../../platform/clock';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { readEntitlement } from '../entitlements/entitlement';
import { photoUrl, requireOwnMedia } from '../media/attach';
import { locate } from '../postcodes/locate';

export async function readMe(
  services: Pick<Services, 'db' | 'clock' | 'config'>,
  caller: Caller,
): Promise<Me> {
  const { db } = services;
  const seat = caller.business;
  const [user, { tier, tierExpiresAt }, business] = await Promise.all([
    db.selectFrom('users').selectAll().where('id', '=', caller.id).executeTakeFirstOrThrow(),
    readEntitlement(services, caller),
    seat && db.selectFrom('businesses').selectAll().where('id', '=', seat.id).executeTakeFirstOrThrow(),
  ]);
  return {
    ...user,
    tradeRoles: JSON.parse(user.tradeRoles),
    photoUrl: photoUrl(user.photoId),
    tier,
    tierExpiresAt,
    businessId: seat?.id ?? null,
    business: seat && business && { ...business, permissions: seat.permissions },
    createdAt: toIso(user.createdAt),
  };
}

export async function updateProfile(
  { db, postcodes }: Pick<Services, 'db' | 'postcodes'>,
  userId: string,
  { tradeRoles, postcode, photoUrl: url, ...plain }: Partial<typeof Profile.infer>,
): Promise<void> {
  const changes = {
    ...plain,
    ...(tradeRoles && { tradeRoles: JSON.stringify(tradeRoles) }),
    ...(postcode && (await locate(postcodes, postcode))),
    ...(url !== undefined && {
      photoId: url === null ? null : await requireOwnMedia(db, userId, url, 'photo', 'photoUrl'),
    }),
  };
  if (Object.keys(changes).length === 0) return;
  await db.updateTable('users').set(changes).where('id', '=', userId).execute();
}
