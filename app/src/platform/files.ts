import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SERVER_ORIGIN } from './server-origin';

export interface PrivateImage {
  uri: string;
  headers?: Record<string, string>;
}

export interface Files {
  /** Something that FormData can send, for a file that a picker returned. */
  toUpload(picked: { uri: string; file?: Blob }): Blob;
  /** A source for an image that only a signed-in request may fetch. */
  privateImage(url: string, token: string): Promise<PrivateImage>;
  release(image: PrivateImage): void;
  openPdf(url: string, token: string): Promise<void>;
}

const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

export const files: Files = {
  toUpload: ({ uri }) => new File(uri) as unknown as Blob,
  privateImage: async (url, token) => ({ uri: SERVER_ORIGIN + url, headers: bearer(token) }),
  release: () => undefined,
  async openPdf(url, token) {
    // One name, so that each scan overwrites the last and they don't pile up in the cache.
    const target = new File(Paths.cache, 'scan.pdf');
    await File.downloadFileAsync(SERVER_ORIGIN + url, target, { headers: bearer(token), idempotent: true });
    await shareAsync(target.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
