import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { packageFile } from '../../server/src/platform/package-files';

/** The built `treejobs serve`, which takes a new port at each start. `logFile` is an open file's number. */
export function serverProcess(settings: NodeJS.ProcessEnv, logFile?: number) {
  let child: ChildProcess | undefined;
  const server = { url: undefined as string | undefined, log: '', pid: () => child?.pid, start, signal };

  function start(): Promise<void> {
    const started = spawn(process.execPath, [packageFile('dist/cli.js'), 'serve'], {
      env: settings,
      stdio: ['ignore', 'pipe', logFile ?? 'pipe'],
    });
    child = started;
    started.stderr?.on('data', (text) => (server.log += text));
    return new Promise((listening, failed) => {
      started.stdout?.once('data', (text) => {
        server.url = /running at (\S+)/.exec(text)?.[1];
        listening();
      });
      started.on('close', () => {
        server.url = undefined;
        failed(new Error(`The server stopped:\n${server.log.slice(-2000)}`));
      });
    });
  }

  /** Gives the exit status. Fails if the server had already died by itself. */
  async function signal(name: NodeJS.Signals): Promise<number | null> {
    if (!child?.kill(name)) throw new Error(`The server had crashed:\n${server.log.slice(-2000)}`);
    return (await once(child, 'close'))[0];
  }

  onTestFinished(async () => {
    if (child?.kill('SIGKILL')) await once(child, 'close');
  });
  return server;
}
export type ServerProcess = ReturnType<typeof serverProcess>;
