import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { allPages } from '../server/src/testing/jobs';
import { say } from '../server/src/testing/messages';
import { download, PDF, upload } from '../server/src/testing/uploads';
import { report, secondsFor } from './support/figures';
import { logCpd, signUp } from './support/load';
import { addCrews } from './support/people';
import { serverProcess } from './support/server-process';
import { newFolder, prepareSite } from './support/site';

const DISK_BYTES = 32 * 1024 * 1024;
const OUT_OF_SPACE = { problem: { status: 503, detail: expect.stringContaining('out of storage space') } };

async function openOneServer(dataDir?: string, logFile?: number) {
  const site = await prepareSite({ dataDir });
  const server = serverProcess(site.settings, logFile);
  await server.start();
  const [crew] = await addCrews(site, server.url, 1);
  return { ...site, ...crew, server };
}

/** Keeps writing until it is refused, and gives the refusal. */
async function untilRefused(write: () => Promise<unknown>) {
  for (let tries = 0; tries < 5000; tries++) {
    const refusal = await write().then(
      () => undefined,
      (error) => error,
    );
    if (refusal) return refusal;
  }
}

test('a full disk refuses writes in plain words, still serves reads, and recovers with no restart', async ({
  skip,
}) => {
  const disk = await newFolder();
  const mount = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', disk]);
  skip(mount.status !== 0, 'NOT TESTED: a full disk needs Linux, and the right to mount a tmpfs.');
  onTestFinished(() => void spawnSync('umount', [disk]));
  const logFile = openSync(join(disk, 'log'), 'a');
  onTestFinished(() => closeSync(logFile));
  const { server, smtp, ann, bob, thread } = await openOneServer(disk, logFile);

  const [scans, cpdIds] = [[], []];
  const megabyte = Buffer.concat([PDF, Buffer.alloc(1024 * 1024)]);
  const scan = async () => scans.push(await upload(bob, 'scan', megabyte));
  const study = async () => cpdIds.push((await logCpd(bob)).id);

  // Uploads stop first, leaving the database some room.
  expect(await untilRefused(scan)).toMatchObject(OUT_OF_SPACE);
  await study();
  const uploadsBeforeFull = scans.length;

  const ballast = join(disk, 'ballast');
  expect(() => writeFileSync(ballast, Buffer.alloc(DISK_BYTES))).toThrow('ENOSPC');
  expect(await untilRefused(study)).toMatchObject(OUT_OF_SPACE);
  await expect(say(ann, thread, 'Anyone there?')).rejects.toMatchObject(OUT_OF_SPACE);
  await expect(signUp(server.url, 'rhian@example.com')).rejects.toMatchObject(OUT_OF_SPACE);
  // Enough lines that the log can't take them either.
  for (let read = 0; read < 200; read++) await ann.api('GET /me');
  expect(await download(server, scans[0].url, bob)).toMatchObject({ status: 200 });

  rmSync(ballast);
  const secondsToFirstWrite = await secondsFor(study);
  await signUp(server.url, 'rhian@example.com');
  await expect.poll(() => smtp.received).toHaveLength(1);

  const logged = await allPages((cursor) => bob.api('GET /cpd', { query: { cursor, limit: 100 } }));
  expect(logged.map(({ id }) => id).sort()).toEqual(cpdIds.sort());
  for (const { url } of scans) expect((await download(server, url, bob)).bytes.equals(megabyte)).toBe(true);
  expect(await server.signal('SIGTERM')).toBe(0);
  expect(readFileSync(join(disk, 'log'), 'utf8')).toMatch(/"ENOSPC".*"Stopped"/s);
  report('A full disk', { uploadsBeforeFull, entriesKept: cpdIds.length, secondsToFirstWrite });
});

test('a stalled mail server holds up no request and no push, and every email goes in the end', async () => {
  const { server, smtp, expo, ann, bob, thread } = await openOneServer();
  // As many as are sent at once, so the rest have to wait behind them.
  const stalls = 8;
  smtp.answers.push(...Array(stalls).fill('stall'));
  const addresses = Array.from({ length: 12 }, () => `${randomUUID()}@example.com`);
  for (const address of addresses) await signUp(server.url, address);
  await expect.poll(() => smtp.received).toHaveLength(stalls);

  const secondsToPush = await secondsFor(async () => {
    await say(ann, thread, 'On site at 8');
    await expect.poll(() => expo.sentTo(bob.phone), { interval: 5 }).toHaveLength(1);
  });
  expect(smtp.received).toHaveLength(stalls);

  const accepted = () => smtp.received.slice(stalls);
  const secondsToLastEmail = await secondsFor(() => expect.poll(accepted).toHaveLength(addresses.length));
  expect(
    accepted()
      .flatMap(({ recipients }) => recipients)
      .sort(),
  ).toEqual(addresses.sort());
  expect(new Set(smtp.received.map(({ messageId }) => messageId)).size).toBe(addresses.length);
  expect(server.log).toMatch(/SMTP ETIMEDOUT.*will be tried again/);
  report('A stalled mail server', { emails: addresses.length, stalls, secondsToPush, secondsToLastEmail });
});

test('pushes outlast a service that fails or hangs, and hold up no email', async () => {
  const { server, smtp, expo, ann, bob, thread } = await openOneServer();
  expo.fail(bob.phone, { status: 503 });
  expo.fail(ann.phone, { status: null });
  const [toBob, toAnn] = [[], []];
  for (let number = 0; number < 6; number++) toBob.push((await say(ann, thread, `No. ${number}`)).id);
  await expect.poll(() => server.log).toMatch(/"kind":"push".*will be tried again/);
  for (let number = 0; number < 10; number++) toAnn.push((await say(bob, thread, `No. ${number}`)).id);
  await expect.poll(() => expo.unanswered.length).toBeGreaterThanOrEqual(8);

  const secondsToEmail = await secondsFor(async () => {
    await signUp(server.url, 'rhian@example.com');
    await expect.poll(() => smtp.received, { interval: 5 }).toHaveLength(1);
  });
  expect(server.log).not.toContain('took too long');

  for (const { phone } of [ann, bob]) expo.mend(phone);
  const pushed = () =>
    [ann, bob].map(({ phone }) => [...new Set(expo.sentTo(phone).map(({ data }) => data.id))].sort());
  const secondsToLastPush = await secondsFor(() => expect.poll(pushed).toEqual([toAnn.sort(), toBob.sort()]));
  expect(server.log).toMatch(/took too long.*will be tried again/);
  report('A push outage', { pushes: toAnn.length + toBob.length, secondsToEmail, secondsToLastPush });
});
