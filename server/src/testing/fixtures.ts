import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { officialFile, SHIPPED } from '../features/postcodes/files';
import type { Config } from '../platform/config';
import { startSmtpSink } from './smtp-sink';
import { startTestServer } from './test-server';

/** A folder that lasts until the end of the test. */
export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'treejobs-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A server that lasts until the end of the test. */
export async function serverForTest(overrides: Partial<Config> = {}) {
  const server = await startTestServer(overrides);
  onTestFinished(() => server.stop());
  return server;
}

/** All that production insists on. The starter postcodes stand in for an import. */
export async function productionSettings() {
  const dataDir = await scratchFolder();
  await mkdir(dirname(officialFile(dataDir)));
  await copyFile(SHIPPED.starter, officialFile(dataDir));
  const smtp = await startSmtpSink();
  onTestFinished(smtp.stop);
  return { dataDir, smtpUrl: smtp.url, publicUrl: 'https://jobs.example.com' };
}
