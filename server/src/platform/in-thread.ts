import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

const TIMEOUT_MS = 20_000;
const HEAP_MEGABYTES = 256;

/**
 * Runs a library over somebody's file on a thread of its own, which is stopped if it takes too much time or
 * memory. `work` and `prepare` are sent as source text, so they can use only their arguments and can name no
 * inner function.
 */
export async function inThread<Library, Input, Output>(
  libraryName: string,
  input: Input,
  work: (library: Library, input: Input) => Promise<Output>,
  prepare?: (library: Library) => void,
): Promise<Output> {
  const source = `
    const { parentPort, workerData: { library, input } } = require('node:worker_threads');
    (${prepare})?.(require(library));
    (${work})(require(library), input).then((output) => parentPort.postMessage(output));`;
  const worker = new Worker(source, {
    eval: true,
    workerData: { library: createRequire(import.meta.url).resolve(libraryName), input },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
    // What a library prints about a file doesn't belong in the server's log.
    stdout: true,
    stderr: true,
  });
  try {
    const [output] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return output;
  } finally {
    await worker.terminate();
  }
}
