import type * as PdfLib from '@cantoo/pdf-lib';
import { inChild } from '../in-child';

export type Library = typeof PdfLib;

/** The library unpacks a stream of any size, into memory that the heap's limit doesn't count. */
function limitStreams({ PDFContext, PDFRawStream, decodePDFRawStream }: Library): void {
  const largestBytes = 16 * 1024 * 1024;
  const packed = PDFRawStream.of(PDFContext.create().obj({ Filter: 'ASCIIHexDecode' }), new Uint8Array());
  const decoder = Object.getPrototypeOf(Object.getPrototypeOf(decodePDFRawStream(packed)));
  decoder.ensureBuffer = new Proxy(decoder.ensureBuffer, {
    apply(grow, stream, [bytes]) {
      if (bytes > largestBytes) throw new RangeError('A stream is too large');
      return grow.call(stream, bytes);
    },
  });
}

/** Works on somebody's PDF. `work` has the same limits as for `inChild`. */
export const withLibrary = <Input, Output>(
  input: Input,
  work: (lib: Library, input: Input) => Promise<Output>,
) => inChild('@cantoo/pdf-lib', input, work, limitStreams);
