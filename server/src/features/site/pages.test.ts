import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from '../../platform/config';
import { refusalOf, serverForFile } from '../../testing/test-server';

const { operator } = readConfig({
  TREEJOBS_OPERATOR_NAME: 'Example Ltd',
  TREEJOBS_OPERATOR_EMAIL: 'help@example.com',
});
const server = serverForFile({ operator });

const read = (name: string) => server.client()('GET /pages/{name}', { params: { name } });

test('the default terms name the operator and ban objectionable content', async () => {
  const page = await read('terms');
  expect(page.operator).toEqual({ name: 'Example Ltd', email: 'help@example.com', address: null });
  expect(page.blocks[0].text).toContain('means Example Ltd');
  expect(page.blocks).toContainEqual({ kind: 'item', text: expect.stringContaining('abusive') });
});

test("the operator's own file takes a page's place, as a Windows editor saves it", async () => {
  const folder = join(server.services.config.dataDir, 'pages');
  await mkdir(folder);
  await writeFile(
    join(folder, 'privacy.md'),
    '\ufeff## Ours\r\nOne\r\nline.\r\n- First\r\n* Second\r\n\r\n\r\nEnd\r\n',
  );
  expect((await read('privacy')).blocks).toEqual([
    { kind: 'heading', text: 'Ours' },
    { kind: 'paragraph', text: 'One line.' },
    { kind: 'item', text: 'First' },
    { kind: 'item', text: 'Second' },
    { kind: 'paragraph', text: 'End' },
  ]);
});

test("a solicitor's numbered clauses stay apart, and Markdown's marks don't show", async () => {
  const folder = join(server.services.config.dataDir, 'pages');
  await mkdir(folder, { recursive: true });
  await writeFile(
    join(folder, 'terms.md'),
    '1. Be **kind**.\n1.1 Read [the rules](https://example.com/r).\n(a) Twice.',
  );
  expect((await read('terms')).blocks.map(({ text }) => text)).toEqual([
    '1. Be kind.',
    '1.1 Read the rules (https://example.com/r).',
    '(a) Twice.',
  ]);
});

test.each(['../signing-key', 'constructor'])('%s is not a page', async (name) => {
  expect((await refusalOf(read(name))).code).toBe('not_found');
});

test('a bad contact address is refused at the start', () => {
  expect(() => readConfig({ TREEJOBS_OPERATOR_EMAIL: 'help' })).toThrow('TREEJOBS_OPERATOR_EMAIL must be');
});
