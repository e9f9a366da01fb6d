import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { serverForTest } from '../../testing/fixtures';
import { rawHttp } from '../../testing/raw-http';
import { serverForFile } from '../../testing/test-server';

const SCRIPT = '/_expo/static/js/web/[id]-0a1b2c.js';
const folder = mkdtempSync(join(tmpdir(), 'treejobs-web-'));
const webDir = join(folder, 'web');
for (const file of [
  '/index.html',
  '/favicon.svg',
  SCRIPT,
  `${SCRIPT}.br`,
  `${SCRIPT}.gz`,
  '/../outside.txt',
]) {
  mkdirSync(dirname(join(webDir, file)), { recursive: true });
  writeFileSync(join(webDir, file), file);
}
afterAll(() => rmSync(folder, { recursive: true }));

const server = serverForFile({ webDir });
const get = (path, headers = {}) => rawHttp(server.url, path, { headers });

test.each(['/', '/jobs/123?from=map.list', '/me/', '/apiary'])(
  '%s gets the app, checked each time',
  async (path) => {
    expect(await get(path, { 'accept-encoding': 'br' })).toMatchObject({
      status: 200,
      text: '/index.html',
      headers: { 'cache-control': 'public, max-age=0', 'content-type': 'text/html; charset=utf-8' },
    });
  },
);

test.each([
  ['gzip, br', 'br', `${SCRIPT}.br`],
  ['gzip', 'gzip', `${SCRIPT}.gz`],
  ['identity', undefined, SCRIPT],
])('a hashed file for "%s" is sent as built and kept for ever', async (accepted, encoding, text) => {
  const answer = await get(encodeURI(SCRIPT), { 'accept-encoding': accepted });
  expect([answer.text, answer.headers['content-encoding']]).toEqual([text, encoding]);
  expect(answer.headers['content-type']).toContain('javascript');
  expect(answer.headers['cache-control']).toContain('immutable');
  expect(answer.headers.vary).toMatch(/accept-encoding/i);
});

test('a file with no hash in its name is revalidated', async () => {
  const { headers } = await get('/favicon.svg');
  expect(headers['cache-control']).not.toContain('immutable');
  expect(await get('/favicon.svg', { 'if-none-match': headers.etag })).toMatchObject({ status: 304 });
});

test.each([
  '/api',
  '/api/v2/jobs',
  '/_expo/static/js/web/gone-123.js',
  '/assets/gone',
  '/favicon.ico',
  '/.well-known/apple-app-site-association',
  '/../outside.txt',
  '/%2e%2e%2foutside.txt',
])('%s is a 404 that is not cached, and not the app', async (path) => {
  const { status, headers, text } = await get(path, { 'accept-encoding': 'br' });
  expect([status, headers['cache-control'], headers['content-encoding']]).toEqual([
    404,
    'no-store',
    undefined,
  ]);
  expect(JSON.parse(text)).toMatchObject({ code: 'not_found' });
});

test('with no export, the page says how to build one', async () => {
  const { url } = await serverForTest({ webDir: join(folder, 'missing') });
  expect((await rawHttp(url, '/')).text).toContain('npm run build');
});
