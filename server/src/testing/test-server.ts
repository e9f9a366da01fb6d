import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient, RefusedError } from '@treejobs/domain/api/client';
import type { Problem } from '@treejobs/domain/api/problem';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createClock } from '../platform/clock';
import type { Config } from '../platform/config';
import { startServer } from '../server';

/** A Thursday in British Summer Time. */
export const TEST_START = Date.parse('2027-07-01T09:00:00Z');

/** An empty database on the run's PostgreSQL, or nothing when this run is on SQLite. */
async function freshDatabaseUrl(): Promise<string | undefined> {
  const clusterUrl = inject('postgresUrl');
  if (!clusterUrl) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(`/${name}`, clusterUrl).href;
}

/** A real server on a loopback port, with its own database, data folder and clock. */
export async function startTestServer(overrides: Partial<Config> = {}) {
  let now = TEST_START;
  const dataDir = await mkdtemp(join(tmpdir(), 'treejobs-test-'));
  const config = {
    dataDir,
    databaseUrl: await freshDatabaseUrl(),
    isWorkSeekingFree: false,
    plans: [],
    ...overrides,
  };
  const running = await startServer(
    config,
    createClock(() => now),
  );
  return {
    ...running,
    client: (token?: string) => createClient({ origin: running.url, token }),
    setTime(instant: number | string) {
      now = new Date(instant).getTime();
    },
    async stop() {
      await running.stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for a test file. Its clock goes back to `TEST_START` before each test. */
export function serverForFile(overrides: Partial<Config> = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(overrides)));
  beforeEach(() => server.setTime(TEST_START));
  afterAll(() => server.stop());
  return server;
}

/** The problem that a request was refused with. Fails if it was let through. */
export async function refusalOf(request: Promise<unknown>): Promise<Problem> {
  const outcome = await request.catch((error: unknown) => error);
  if (outcome instanceof RefusedError) return outcome.problem;
  throw new Error('Expected the request to be refused', { cause: outcome });
}
