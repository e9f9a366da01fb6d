import type { PhotoPurpose } from '@treejobs/domain/media/limits';
import type { Db } from '../../platform/database/database';
import type { Services } from '../../services';
import { mediaIdOf, notOwnMedia, urlOfMedia } from './attach';
import { removeMediaFiles } from './files';
import { deleteUnused } from './unused';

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

/** Deletes those of these photos that nothing shows. Call it once the change that let them go has committed. */
export async function deletePhotos(
  services: Pick<Services, 'db' | 'config' | 'log'>,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const deleted = await deleteUnused(services.db, (media) =>
    media('purpose', '=', 'photo').and('id', 'in', ids),
  );
  await removeMediaFiles(services, deleted);
}
