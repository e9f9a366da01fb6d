import type { Db } from '../../platform/database/database';

/**
 * Deletes scans that no credential uses, and gives their ids for `removeMediaFiles`. The caller holds the
 * row of the uploader, or of the owner whose record had the scan, so that none is attached meanwhile.
 */
export async function deleteUnusedScans(
  trx: Db,
  which: { id: string } | { uploaderId: string; uploadedBefore: number },
): Promise<string[]> {
  const deleted = await trx
    .deleteFrom('media')
    .where('purpose', '=', 'scan')
    .where((eb) =>
      'id' in which
        ? eb('id', '=', which.id)
        : eb('uploaderId', '=', which.uploaderId).and('createdAt', '<', which.uploadedBefore),
    )
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('credentials').select('credentials.id').whereRef('scanId', '=', 'media.id'))),
    )
    .returning('id')
    .execute();
  return deleted.map(({ id }) => id);
}
