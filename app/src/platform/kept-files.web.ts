import type { KeptFiles } from './kept-files';

const FOLDER = '/kept/';

/** Browsers offer caches only over https and on localhost, and may refuse them in a private window. */
const open = async () => caches.open('kept-files');

export const keptFiles: KeptFiles = {
  async names() {
    const requests = await (await open()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(FOLDER.length));
  },
  async put(name, bytes, contentType) {
    await (await open()).put(
      FOLDER + name,
      new Response(bytes, { headers: { 'content-type': contentType } }),
    );
  },
  async find(name) {
    const response = await (await open()).match(FOLDER + name);
    return response && URL.createObjectURL(await response.blob());
  },
  async remove(name) {
    await (await open()).delete(FOLDER + name);
  },
};
