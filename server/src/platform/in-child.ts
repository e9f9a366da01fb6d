import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const TIMEOUT_MS = 20_000;
const HEAP_MEGABYTES = 256;

/**
 * Runs a library over somebody's file in a process of its own, which is stopped if it takes too much time or
 * memory. A thread won't do, as one that outgrows its heap can abort the whole server. `work` and `prepare` are
 * sent as source text, so they can use only their arguments and can name no inner function.
 */
export function inChild<Library, Input, Output>(
  libraryName: string,
  input: Input,
  work: (library: Library, input: Input) => Promise<Output>,
  prepare?: (library: Library) => void,
): Promise<Output> {
  const source = `
    const library = require(${JSON.stringify(createRequire(import.meta.url).resolve(libraryName))});
    (${prepare})?.(library);
    process.on('message', async ({ input }) => process.send({ output: await (${work})(library, input) }));`;
  const child = spawn(process.execPath, [`--max-old-space-size=${HEAP_MEGABYTES}`, '--eval', source], {
    // It needs none of the server's secrets, and what a library prints about a file doesn't belong in the log.
    env: {},
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  return new Promise<Output>((answered, failed) => {
    child.on('message', ({ output }: { output: Output }) => answered(output));
    child.on('error', failed);
    child.on('exit', (status, signal) =>
      failed(new Error(`${libraryName} stopped with ${signal ?? status}`)),
    );
    child.send({ input });
  }).finally(() => child.kill('SIGKILL'));
}
