import type { Db } from '../../platform/database/database';

/**
 * Deletes this person's scans that no credential uses, and gives their ids for `removeMediaFiles`.
 * The caller holds the uploader's row, so that none is attached meanwhile.
 */
export async function deleteUnusedScans(
  trx: Db,
  uploaderId: string,
  which: { id: string } | { uploadedBefore: number },
): Promise<string[]> {
  const deleted = await trx
    .deleteFrom('media')
    .where((eb) => eb.and({ uploaderId, purpose: 'scan' }))
    .where((eb) => ('id' in which ? eb('id', '=', which.id) : eb('createdAt', '<', which.uploadedBefore)))
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('credentials').select('credentials.id').whereRef('scanId', '=', 'media.id'))),
    )
    .returning('id')
    .execute();
  return deleted.map(({ id }) => id);
}
