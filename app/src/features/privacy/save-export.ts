import { files } from '@/platform/files';

/** A phone writes it to a file as it arrives, then offers the share sheet. */
export const saveExport = (url: string, name: string, token: string) =>
  files.download(url, token, { name, mimeType: 'application/zip' });
