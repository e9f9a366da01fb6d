import { files } from '@/platform/files';
import { SERVER_ORIGIN } from '@/platform/server-origin';

/** The browser fetches the link itself, so it shows progress and the zip never sits in this page's memory. */
export const saveExport = (url: string, name: string) =>
  files.open(SERVER_ORIGIN + url, { name, mimeType: 'application/zip' });
