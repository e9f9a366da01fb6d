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

export async function replacePhotos(trx: Db, listingId: string, photoIds: string[]): Promise<void> {
  await trx.deleteFrom('listingPhotos').where('listingId', '=', listingId).execute();
  const rows = photoIds.map((photoId, position) => ({ listingId, position, photoId }));
  if (rows.length > 0) await trx.insertInto('listingPhotos').values(rows).execute();
}
