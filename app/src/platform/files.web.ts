import type { Files } from './files';
import { SERVER_ORIGIN } from './server-origin';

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
  async openPdf(url, token) {
    const href = await toObjectUrl(url, token);
    Object.assign(document.createElement('a'), { href, download: 'scan.pdf' }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },
};
