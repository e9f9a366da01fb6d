import type { Db } from '../../platform/database/database';

/** Each listing's photo ids, cover first. Every id given has an entry. */
export async function photosByListing(db: Db, listingIds: string[]): Promise<Map<string, string[]>> {
  const photos = new Map(listingIds.map((id): [string, string[]] => [id, []]));
  const rows = await db
    .selectFrom('listingPhotos')
    .select(['listingId', 'photoId'])
    .where('listingId', 'in', listingIds)
    .orderBy('position')
    .execute();
  for (const { listingId, photoId } of rows) photos.get(listingId)?.push(photoId);
  return photos;
}

/** Gives the ids that the listing had until now. */
export async function replacePhotos(trx: Db, listingId: string, photoIds: string[]): Promise<string[]> {
  const before = await trx
    .deleteFrom('listingPhotos')
    .where('listingId', '=', listingId)
    .returning('photoId')
    .execute();
  const rows = photoIds.map((photoId, position) => ({ listingId, position, photoId }));
  if (rows.length > 0) await trx.insertInto('listingPhotos').values(rows).execute();
  return before.map(({ photoId }) => photoId);
}
