import type { Download } from '../http/handlers';
import type { PdfDocument } from './document';

/** Draws an A4 document. The libraries and fonts are loaded on first use. `fileName` is plain ASCII. */
export async function pdfDownload(fileName: string, document: PdfDocument): Promise<Download> {
  const { drawPdf } = await import('./draw');
  return {
    contentType: 'application/pdf',
    headers: { 'content-disposition': `attachment; filename="${fileName}"` },
    body: await drawPdf(document),
  };
}
