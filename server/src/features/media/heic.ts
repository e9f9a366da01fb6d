import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

const TIMEOUT_MS = 60_000;
const library = createRequire(import.meta.url).resolve('heic-decode');

/** Source text, because a worker's own file would need a different path in the bundle than in the sources. */
const DECODER = `
const { parentPort, workerData: { library, buffer, maxPixels } } = require('node:worker_threads');
require(library).all({ buffer }).then(async ([image]) => {
  if (image.width * image.height > maxPixels) return parentPort.postMessage(null);
  const pixels = await image.decode();
  parentPort.postMessage(pixels, [pixels.data.buffer]);
}).catch((error) => process.nextTick(() => { throw error; }));
`;

interface Rgba {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/**
 * The upright pixels, or null when there are more than `maxPixels`. Decoding blocks for seconds and its
 * WebAssembly memory never shrinks, so each picture gets a thread that ends with it.
 */
export async function decodeHeic(buffer: Buffer, maxPixels: number): Promise<Rgba | null> {
  const worker = new Worker(DECODER, {
    eval: true,
    workerData: { library, buffer, maxPixels },
    execArgv: [],
    // The decoder prints its complaints, which don't belong in the server's log.
    stdout: true,
  });
  try {
    const [pixels] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return pixels;
  } finally {
    await worker.terminate();
  }
}
