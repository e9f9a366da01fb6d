import type { PhotoPurpose } from '@treejobs/domain/media/limits';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Services } from '../../services';
import { mediaIdOf, notOwnMedia, urlOfMedia } from './attach';
import { removeMediaFiles } from './files';

/**
 * The ids behind a record's photo URLs, in order and each once, in one query. Each must be this person's own
 * upload or be on the record already, perhaps from a colleague. Any other is refused beside `field`.
 */
export async function ownPhotoIds(
  db: Db,
  uploaderId: string,
  urls: readonly string[],
  alreadyAttachedIds: readonly string[],
  field: string,
  purpose: PhotoPurpose = 'photo',
): Promise<string[]> {
  if (urls.some((url) => url !== urlOfMedia(purpose, mediaIdOf(url)))) throw notOwnMedia(purpose, field);
  const ids = [...new Set(urls.map(mediaIdOf))];
  const added = ids.filter((id) => !alreadyAttachedIds.includes(id));
  if (added.length === 0) return ids;

  const own = await db
    .selectFrom('media')
    .select('id')
    .where((eb) => eb.and({ uploaderId, purpose }))
    .where('id', 'in', added)
    .execute();
  if (own.length < added.length) throw notOwnMedia(purpose, field);
  return ids;
}

/** Every column that holds a public photo. One upload may be on several records at once. */
export const PHOTO_COLUMNS = [
  ['users', 'photoId'],
  ['businesses', 'logoId'],
  ['listingPhotos', 'photoId'],
  ['postPhotos', 'photoId'],
  ['reportPhotos', 'photoId'],
] as const;

/** Deletes those of these photos that nothing shows. Call it once the change that let them go has committed. */
export async function deletePhotos(
  services: Pick<Services, 'db' | 'config' | 'log'>,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const deleted = await services.db
    .deleteFrom('media')
    .where('purpose', '=', 'photo')
    .where('id', 'in', ids)
    .where((eb) =>
      eb.and(
        PHOTO_COLUMNS.map(
          ([table, column]) =>
            sql<boolean>`not exists (select 1 from ${sql.table(table)} where ${sql.ref(column)} = media.id)`,
        ),
      ),
    )
    .returning('id')
    .execute();
  await removeMediaFiles(
    services,
    deleted.map(({ id }) => id),
  );
}
