import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createClient } from '@treejobs/domain/api/client';
import { expect, onTestFinished } from 'vitest';
import { createClock } from '../../server/src/platform/clock';
import { readConfig } from '../../server/src/platform/config';
import { createLog } from '../../server/src/platform/log';
import { readLocalMail } from '../../server/src/platform/mail/local-mailbox';
import { openServices } from '../../server/src/services';
import { providers } from '../../server/src/testing/access/features/payments';
import { sharedExpo, TEST_START, type TestServer } from '../../server/src/testing/test-server';
import { serverProcess } from '../support/server-process';
import { newFolder } from '../support/site';

export const METRICS_TOKEN = 'a-metrics-token-that-is-long-enough';
const HEAP_MEGABYTES = 256;
/** Counts buffers and decoders too, and 1 GB that is reserved, but not used, once a password has been hashed. */
const MEMORY_MEGABYTES = 2560;

/** The built server with its memory capped, dressed as a test server so that the access cases can set it up. */
export async function startTarget(databaseUrl?: string) {
  const dataDir = await newFolder();
  const shift = TEST_START - Date.now();
  // Local mode, since production leaves out a route and ignores the plans that the cases buy.
  const settings = {
    PORT: '0',
    TREEJOBS_DATA: dataDir,
    DATABASE_URL: databaseUrl,
    EXPO_BASE_URL: (await sharedExpo).url,
    TREEJOBS_WEB_PUSH_HOSTS: '127.0.0.1',
    TREEJOBS_METRICS_TOKEN: METRICS_TOKEN,
  };
  const clock = createClock(() => Date.now() + shift);
  const services = await openServices(readConfig(settings), clock, createLog(process.stderr));
  onTestFinished(() => services.db.destroy());

  const server = {
    services,
    client: (token) => createClient({ origin: server.url, token }),
    async mailTo(address) {
      const read = async () => (await readLocalMail(dataDir)).filter(({ to }) => to === address);
      await expect.poll(read, { interval: 10 }).not.toEqual([]);
      return read();
    },
  } as TestServer;

  const { stripe, apple, google } = await providers(server);
  const running = serverProcess({
    ...settings,
    ...stripe.env,
    ...apple.env,
    ...google.env,
    CLOCK_SHIFT_MS: String(shift),
    NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES} --import=${new URL('confine.mjs', import.meta.url)}`,
  });
  await running.start();
  execFileSync('prlimit', [`--pid=${running.pid()}`, `--data=${MEMORY_MEGABYTES * 2 ** 20}`]);
  server.url = running.url ?? '';

  function peakMegabytes(): number {
    const status = readFileSync(`/proc/${running.pid()}/status`, 'utf8');
    return Math.round(Number(/VmHWM:\s+(\d+)/.exec(status)?.[1]) / 1024);
  }
  return { server, running, peakMegabytes };
}
