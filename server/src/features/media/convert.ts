import type { MediaKind } from '@treejobs/domain/media/contract';
import { isPaper, MAX_MEGAPIXELS, type MediaPurpose } from '@treejobs/domain/media/limits';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import { refusalBeside } from '../../platform/http/refusal';
import { withoutMetadata } from '../../platform/pdf/metadata';
import type { MediaFiles } from './files';
import { decodeHeic } from './heic';

const MAX_PIXELS = MAX_MEGAPIXELS * 1_000_000;
const PICTURES = ['jpg', 'png', 'apng', 'webp', 'avif', 'heic'];

/** It may be a logo, so it keeps its transparency. Its thumbnail fills a phone's width in the feed. */
const PHOTO = {
  extension: 'webp',
  contentType: 'image/webp',
  edge: 2048,
  thumbEdge: 800,
  encode: (image: Sharp) => image.webp(),
  advice: 'Choose a JPEG, PNG, WebP, HEIC or AVIF photo.',
};

/** It opens anywhere once saved. */
const PAPER = {
  extension: 'jpg',
  contentType: 'image/jpeg',
  edge: 3000,
  thumbEdge: 480,
  encode: (image: Sharp) => image.flatten({ background: 'white' }).jpeg({ quality: 85 }),
  advice: 'Choose a PDF, or a JPEG, PNG, WebP, HEIC or AVIF photo.',
};

export const PICTURE_FORMATS = { photo: PHOTO, attachment: PHOTO, scan: PAPER, document: PAPER };

/** Nothing when the picture has too many pixels, which its header tells before any are decoded. */
async function openPicture(bytes: Buffer, isHeic: boolean): Promise<Sharp | undefined> {
  if (isHeic) {
    const pixels = await decodeHeic(bytes, MAX_PIXELS);
    if (!pixels) return undefined;
    return sharp(pixels.data, { raw: { width: pixels.width, height: pixels.height, channels: 4 } });
  }
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata();
  return width * height > MAX_PIXELS ? undefined : image;
}

/** Encoding afresh is what drops the metadata: sharp writes none unless asked. */
async function renderSizes(image: Sharp, purpose: MediaPurpose): Promise<MediaFiles> {
  const { edge, thumbEdge, encode } = PICTURE_FORMATS[purpose];
  const render = (source: Sharp, longest: number) =>
    encode(source.resize(longest, longest, { fit: 'inside', withoutEnlargement: true })).toBuffer();
  const full = await render(image, edge);
  return { full, thumb: await render(sharp(full), thumbEdge) };
}

/** The files to keep for an upload. Its name and declared type are not asked: pickers get both wrong. */
export async function convertUpload(
  bytes: Buffer,
  purpose: MediaPurpose,
): Promise<MediaFiles & { kind: MediaKind }> {
  const format = (await fileTypeFromBuffer(bytes))?.ext ?? '';
  if (format === 'pdf' && isPaper(purpose)) return { kind: 'pdf', full: await withoutMetadata(bytes) };
  if (!PICTURES.includes(format)) {
    throw refusalBeside(
      'file',
      'unsupported_media_type',
      `That kind of file can't be used here. ${PICTURE_FORMATS[purpose].advice}`,
    );
  }

  const files = await openPicture(bytes, format === 'heic')
    .then((image) => image && renderSizes(image, purpose))
    .catch(() => {
      throw refusalBeside(
        'file',
        'invalid_input',
        "That picture can't be read. Take it again, or choose another.",
      );
    });
  if (!files) {
    throw refusalBeside(
      'file',
      'too_large',
      `That picture is over ${MAX_MEGAPIXELS} megapixels. Choose a smaller one.`,
    );
  }
  return { kind: 'image', ...files };
}
