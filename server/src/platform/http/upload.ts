import { MAX_UPLOAD_BYTES, UPLOAD_TOO_LARGE } from '@treejobs/domain/media/limits';
import type { FastifyRequest } from 'fastify';
import { invalidInput, Refusal } from './refusal';

const LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5, fieldSize: 200 };

/** Reads a multipart body of one file and a few short fields, in any order. */
export async function readUpload(request: FastifyRequest): Promise<{ fields: object; file: Buffer }> {
  if (!request.isMultipart())
    throw new Refusal('unsupported_media_type', 'Send the file as multipart/form-data.');

  const fields = new Map<string, unknown>();
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      if (part.type === 'file') file = await part.toBuffer();
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    if (isTooLarge) throw new Refusal('too_large', UPLOAD_TOO_LARGE);
    throw new Refusal('malformed_request', 'The upload was cut short or is not one file. Try again.');
  }
  if (!file?.length)
    throw invalidInput({ field: 'file', message: 'Choose a file that has something in it.' });
  return { fields: Object.fromEntries(fields), file };
}
