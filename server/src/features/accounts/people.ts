import type { Person } from '@treejobs/domain/accounts/contract';
import type { Db } from '../../platform/database/database';
import { photoUrl } from '../media/attach';

/** What anyone may know of these people, in one query. An id that is nobody's has no entry. */
export async function peopleById(db: Db, ids: readonly string[]): Promise<Map<string, Person>> {
  if (ids.length === 0) return new Map();
  const users = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'tradeRoles', 'district', 'photoId'])
    .where('id', 'in', [...new Set(ids)])
    .execute();
  return new Map(
    users.map(({ id, displayName, tradeRoles, district, photoId }) => [
      id,
      {
        id,
        displayName: displayName ?? '',
        tradeRoles: JSON.parse(tradeRoles),
        district,
        photoUrl: photoUrl(photoId),
      },
    ]),
  );
}
