import type { Download } from './handlers';

/** A file to be saved, and not opened as a page. `fileName` is plain ASCII. */
export function attachment(fileName: string, contentType: string, body: Download['body']): Download {
  return { contentType, headers: { 'content-disposition': `attachment; filename="${fileName}"` }, body };
}
