import { brotliDecompressSync } from 'node:zlib';
import { Validator } from '@seriousme/openapi-schema-validator';
import { contract } from '@treejobs/domain/api/contract';
import { expect, test } from 'vitest';
import { productionSettings, serverForTest } from '../../testing/fixtures';
import { addMember } from '../../testing/members';
import { rawHttp } from '../../testing/raw-http';
import { refusalOf, serverForFile } from '../../testing/test-server';

const server = serverForFile();
const JSON_TYPE = { 'content-type': 'application/json' };
const posting = (body, headers = JSON_TYPE) => ({ method: 'POST', headers, body });
const documentOf = async ({ url }) => JSON.parse((await rawHttp(url, '/api/v1/openapi.json')).text);

test.each([
  ['an unknown route', '/api/v1/nothing', {}, 404, 'not_found'],
  ['an unknown method', '/api/v1/me', { method: 'DELETE' }, 404, 'not_found'],
  ['a bad URL', '/api/v1/jobs/%E0%A4%A', {}, 400, 'malformed_request'],
  ['an overlong id', `/api/v1/jobs/${'a'.repeat(500)}`, {}, 404, 'not_found'],
  ['huge headers', '/healthz', { headers: { cookie: 'a'.repeat(20_000) } }, 413, 'too_large'],
  ['bad JSON', '/api/v1/auth/sign-in', posting('{"email":'), 400, 'malformed_request'],
  ['a prototype in JSON', '/api/v1/auth/sign-in', posting('{"__proto__":{}}'), 400, 'malformed_request'],
  [
    'deep JSON',
    '/api/v1/auth/sign-in',
    posting(`{"email":${'['.repeat(20_000)}${']'.repeat(20_000)}}`),
    400,
    'malformed_request',
  ],
  [
    'brackets in text',
    '/api/v1/auth/sign-in',
    posting(`{"email":"\\"${'['.repeat(99)}"}`),
    422,
    'invalid_input',
  ],
  ['JSON that is no object', '/api/v1/auth/sign-in', posting('7'), 422, 'invalid_input'],
  ['a missing body', '/api/v1/auth/sign-in', posting(''), 422, 'invalid_input'],
  [
    'plain text',
    '/api/v1/auth/sign-in',
    posting('hi', { 'content-type': 'text/plain' }),
    415,
    'unsupported_media_type',
  ],
  [
    'a huge body',
    '/api/v1/auth/sign-in',
    posting('', { ...JSON_TYPE, 'content-length': '2000000' }),
    413,
    'too_large',
  ],
])('%s is answered with problem JSON', async (_case, path, options, status, code) => {
  const answer = await rawHttp(server.url, path, options);
  expect(answer.status).toBe(status);
  expect(answer.headers['content-type']).toContain('application/problem+json');
  expect(JSON.parse(answer.text)).toMatchObject({ status, code, detail: expect.any(String) });
});

test('an empty body labelled as JSON is fine where none is needed', async () => {
  const headers = { ...JSON_TYPE, authorization: `Bearer ${(await addMember(server)).token}` };
  expect(await rawHttp(server.url, '/api/v1/auth/sign-out', posting('', headers))).toMatchObject({
    status: 204,
  });
});

test('large JSON is compressed and small JSON is not', async () => {
  const headers = { 'accept-encoding': 'gzip, br' };
  const large = await rawHttp(server.url, '/api/v1/catalogue', { headers });
  expect(JSON.parse(brotliDecompressSync(large.bytes).toString())).toHaveProperty('sectors');
  expect(await rawHttp(server.url, '/healthz', { headers })).toMatchObject({ text: '{"status":"ok"}' });
});

test('with the database gone, health fails, and the error and log give nothing away', async () => {
  const own = await serverForTest();
  const member = await addMember(own);
  await own.services.db.destroy();

  expect(await rawHttp(own.url, '/healthz')).toMatchObject({ status: 503 });
  const problem = await refusalOf(member.api('GET /jobs/{id}', { params: { id: 'private-id' } }));
  expect(problem).toMatchObject({ status: 500, detail: expect.stringMatching(/^Something went wrong/) });
  expect(own.logged.join()).toContain('/api/v1/jobs/:id');
  expect(own.logged.join()).not.toMatch(new RegExp(`private-id|${member.token}`));
});

test('the OpenAPI document is valid 3.1 and describes every route with what it needs', async () => {
  const document = await documentOf(server);
  const validator = new Validator();
  expect(await validator.validate(structuredClone(document))).toEqual({ valid: true });
  expect(validator.version).toBe('3.1');

  const described = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(described.sort()).toEqual(Object.keys(contract).sort());
  expect(document.paths['/auth/sign-in'].post.security).toEqual([]);
  const postJob = document.paths['/jobs'].post;
  expect(postJob['x-access']).toEqual([{ permission: 'postJobs', plan: 'business' }]);
  expect(Object.keys(postJob.responses)).toEqual(['201', '401', '402', '403', '422', 'default']);
});

test("production's document leaves out test purchases", async () => {
  const { paths } = await documentOf(await serverForTest(await productionSettings()));
  expect(paths).toHaveProperty(['/entitlements']);
  expect(paths).not.toHaveProperty(['/entitlements/test-purchase']);
});
