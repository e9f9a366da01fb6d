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
): Promise<string[]> {
  if (urls.some((url) => url !== urlOfMedia('photo', mediaIdOf(url)))) throw notOwnMedia('photo', field);
  const ids = [...new Set(urls.map(mediaIdOf))];
  const added = ids.filter((id) => !alreadyAttachedIds.includes(id));
  if (added.length === 0) return ids;

  const own = await db
    .selectFrom('media')
    .select('id')
    .where((eb) => eb.and({ uploaderId, purpose: 'photo' }))
    .where('id', 'in', added)
    .execute();
  if (own.length < added.length) throw notOwnMedia('photo', field);
  return ids;
}

/**
 * Deletes photos and their files. Call it once the change that let go of them has committed. One that a
 * profile shows, or that another table's foreign key still points to, is kept.
 */
export async function deletePhotos(
  services: Pick<Services, 'db' | 'config' | 'log'>,
  ids: readonly string[],
): Promise<void> {
  for (const id of ids) {
    const deleted = await services.db
      .deleteFrom('media')
      .where((eb) => eb.and({ id, purpose: 'photo' }))
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('users')
              .select('users.id')
              .whereRef('users.id', '=', 'uploaderId')
              .where('photoId', '=', id),
          ),
        ),
      )
      .returning('id')
      .executeTakeFirst()
      .catch(keepIfReferenced);
    if (deleted) await removeMediaFiles(services, [id]);
  }
}

const FOREIGN_KEY_VIOLATIONS = ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'];

function keepIfReferenced(error: { code?: string }): undefined {
  if (!FOREIGN_KEY_VIOLATIONS.includes(error.code ?? '')) throw error;
}
