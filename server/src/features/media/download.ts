import { open } from 'node:fs/promises';
import type { MediaPurpose } from '@treejobs/domain/media/limits';
import { unlessGone } from '../../platform/disk';
import type { Download } from '../../platform/http/handlers';
import { notFound, Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { PICTURE_FORMATS } from './convert';
import { type MediaSize, mediaPath } from './files';

const PDF = { extension: 'pdf', contentType: 'application/pdf' };

const SHARING = {
  photo: {
    'cache-control': 'public, max-age=31536000, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  },
  attachment: { 'cache-control': 'no-store' },
  scan: { 'cache-control': 'no-store' },
  document: { 'cache-control': 'no-store' },
};

export async function downloadMedia(
  { db, config }: Pick<Services, 'db' | 'config'>,
  purpose: MediaPurpose,
  id: string,
  size: MediaSize,
): Promise<Download> {
  const row = await db
    .selectFrom('media')
    .select('kind')
    .where((eb) => eb.and({ id, purpose }))
    .executeTakeFirst();
  if (!row) throw notFound();
  const isPdf = row.kind === 'pdf';
  if (isPdf && size === 'thumb') throw new Refusal('not_found', 'A PDF has no thumbnail.');

  const file = await open(mediaPath(config.dataDir, id, size)).catch(unlessGone);
  // It may have been deleted since its row was read.
  if (!file) throw notFound();
  const { extension, contentType } = isPdf ? PDF : PICTURE_FORMATS[purpose];
  return {
    contentType,
    headers: {
      ...SHARING[purpose],
      'content-length': String((await file.stat()).size),
      // A PDF is kept as it came and may hold scripts, so it never opens as a page of ours.
      'content-disposition': `${isPdf ? 'attachment' : 'inline'}; filename="${purpose}-${id}.${extension}"`,
      'x-content-type-options': 'nosniff',
    },
    body: file.createReadStream(),
  };
}
