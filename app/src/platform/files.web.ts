import type { Files } from './files';
import { SERVER_ORIGIN } from './server-origin';
import { PHOTO_CACHE } from './service-worker/caches';

/** An img or a link can't send the session token, so the bytes are fetched first. */
async function toObjectUrl(url: string, token: string): Promise<string> {
  const response = await fetch(SERVER_ORIGIN + url, { headers: { authorization: `Bearer ${token}` } });
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return URL.createObjectURL(await response.blob());
}

export const files: Files = {
  toUpload: ({ file }) => file ?? new Blob(),
  privateImage: async (url, token) => ({ uri: await toObjectUrl(url, token) }),
  release: ({ uri }) => URL.revokeObjectURL(uri),
  async open(href, { name }) {
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },
  download: async (url, token, file) => files.open(await toObjectUrl(url, token), file),
  async forgetFetched() {
    await caches.delete(PHOTO_CACHE);
  },
};
