import { statSync, writeFileSync } from 'node:fs';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { claimDemoFolder } from './platform/demo-folder';
import { lanAddresses } from './platform/this-machine';
import { productionSettings, scratchFolder, serverForTest } from './testing/fixtures';
import { addMember } from './testing/members';
import { rawHttp } from './testing/raw-http';
import { refusalOf, serverForFile, startTestServer } from './testing/test-server';

const local = serverForFile();
const health = ({ url }, headers = {}) => rawHttp(url, '/healthz', { headers });
const preflight = ({ url }, origin) =>
  rawHttp(url, '/api/v1/me', {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'PATCH' },
  });

describe('local mode', () => {
  test.each([
    { host: 'jobs.example.com' },
    { host: 'localhost.example.com:3000' },
    { host: '127.0.0.1.example.com' },
    { 'x-forwarded-for': '203.0.113.9' },
    { forwarded: 'for=203.0.113.9' },
  ])('refuses %j and names the missing setting', async (headers) => {
    const { status, text } = await health(local, headers);
    expect([status, text]).toEqual([421, expect.stringContaining('TREEJOBS_PUBLIC_URL')]);
  });

  test("answers to this machine's own names and addresses", async () => {
    for (const host of ['localhost:3000', '[::1]:3000', hostname(), ...lanAddresses()]) {
      expect(await health(local, { host })).toMatchObject({ status: 200 });
    }
  });

  test('lets in a dev server on this machine, and no other site', async () => {
    const { headers } = await preflight(local, 'http://localhost:8081');
    expect(headers['access-control-allow-origin']).toBe('http://localhost:8081');
    expect(headers['access-control-allow-methods']).toContain('PATCH');
    for (const origin of ['https://example.com', 'http://localhost.example.com', 'null']) {
      expect((await preflight(local, origin)).headers).not.toHaveProperty('access-control-allow-origin');
    }
  });

  test('sends nothing that would push a phone on to https, and names Google only with a key', async () => {
    const { headers } = await health(local);
    expect(headers).not.toHaveProperty('strict-transport-security');
    expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
    expect(headers['content-security-policy']).not.toMatch(/upgrade-insecure|google/);
    const keyed = await health(await serverForTest({ googleMapsWebKey: 'a-key' }));
    expect(keyed.headers['content-security-policy']).toContain('https://maps.googleapis.com');
  });
});

describe('production', () => {
  test('serves through a proxy, with HSTS and no CORS', async () => {
    const production = await serverForTest(await productionSettings());
    const { status, headers } = await health(production, {
      host: 'jobs.example.com',
      'x-forwarded-for': '203.0.113.9',
      origin: 'http://localhost:8081',
    });
    expect(status).toBe(200);
    expect(headers).toHaveProperty('strict-transport-security');
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  test("will not start without SMTP or official postcodes, or on a demo's folder", async () => {
    const settings = await productionSettings();
    await expect(startTestServer({ ...settings, smtpUrl: undefined })).rejects.toThrow('SMTP_URL');
    await expect(startTestServer({ ...settings, dataDir: await scratchFolder() })).rejects.toThrow(
      'treejobs postcodes import',
    );
    const dataDir = await scratchFolder();
    await claimDemoFolder(dataDir);
    await expect(startTestServer({ ...settings, dataDir })).rejects.toThrow("demo's folder");
  });
});

describe('the signing key', () => {
  test('is private to its owner and outlives a restart, unless the environment gives another', async () => {
    const dataDir = await scratchFolder();
    const first = await startTestServer({ dataDir });
    const { token, id } = await addMember(first);
    await first.stop();
    expect(statSync(join(dataDir, 'signing-key')).mode & 0o777).toBe(0o600);

    const same = { dataDir, databaseUrl: first.services.config.databaseUrl };
    expect(await (await serverForTest(same)).client(token)('GET /me')).toMatchObject({ id });
    const rekeyed = await serverForTest({ ...same, signingKey: 'k'.repeat(32) });
    expect(await refusalOf(rekeyed.client(token)('GET /me'))).toMatchObject({ code: 'signed_out' });
  });

  test('differs from one data folder to the next, and is never empty', async () => {
    expect((await serverForTest()).services.keys.sessions).not.toEqual(local.services.keys.sessions);
    const dataDir = await scratchFolder();
    writeFileSync(join(dataDir, 'signing-key'), '');
    await expect(startTestServer({ dataDir })).rejects.toThrow('damaged');
  });
});

test('a stop answers the request that is under way', async () => {
  const server = await startTestServer();
  const { db } = server.services;
  const body = { email: 'rhian@example.com', password: 'oak ash and thorn', acceptTerms: true };
  const registering = server.client()('POST /auth/register', { body });
  // The attempt is counted just before the password is hashed.
  while (!(await db.selectFrom('throttles').select('id').executeTakeFirst())) await new Promise(setImmediate);
  await server.stop();
  expect(await registering).toHaveProperty('challengeId');
});
