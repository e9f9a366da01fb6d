import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SERVER_ORIGIN } from './server-origin';

export interface PrivateImage {
  uri: string;
  headers?: Record<string, string>;
  cache?: 'reload';
}

interface Document {
  name: string;
  mimeType: string;
}

export interface Files {
  /** Something that FormData can send, for a file that a picker returned. */
  toUpload(picked: { uri: string; file?: Blob }): Blob;
  /** A source for an image that only a signed-in request may fetch. */
  privateImage(url: string, token: string): Promise<PrivateImage>;
  release(image: PrivateImage): void;
  /** Hands over a file that is on the device: a browser saves it, and a phone opens its share sheet. */
  open(uri: string, document: Document): Promise<void>;
  /** The same for a file that only a signed-in request may fetch. */
  download(url: string, token: string, document: Document): Promise<void>;
  /** Removes what fetching files has left on the device. */
  forgetFetched(): Promise<void>;
}

const bearer = (token: string) => ({ authorization: `Bearer ${token}` });
const downloads = () => new Directory(Paths.cache, 'downloads');

export const files: Files = {
  toUpload: ({ uri }) => new File(uri) as unknown as Blob,
  // Android's image cache ignores no-store, and `reload` keeps the scan out of it.
  privateImage: async (url, token) => ({ uri: SERVER_ORIGIN + url, headers: bearer(token), cache: 'reload' }),
  release: () => undefined,
  open: (uri, { mimeType }) => shareAsync(uri, { mimeType }),
  async download(url, token, document) {
    // Cleared before and not after, since the app that it is shared with may still be reading it.
    await files.forgetFetched();
    downloads().create();
    const target = new File(downloads(), document.name);
    await File.downloadFileAsync(SERVER_ORIGIN + url, target, { headers: bearer(token) });
    await files.open(target.uri, document);
  },
  async forgetFetched() {
    if (downloads().exists) downloads().delete();
  },
};
