import { attachment } from '../http/download';
import type { Download } from '../http/handlers';
import type { PdfDocument } from './document';

/** Draws an A4 document. The libraries and fonts are loaded on first use. */
export async function pdfDownload(fileName: string, document: PdfDocument): Promise<Download> {
  const { drawPdf } = await import('./draw');
  return attachment(fileName, 'application/pdf', await drawPdf(document));
}
