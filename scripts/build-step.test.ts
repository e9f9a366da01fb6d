import { mkdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { scratchFolder } from '../server/src/testing/fixtures';
import { runUnlessCurrent } from './build-step';

test('a step runs again only when its inputs change, its output goes or it failed', async () => {
  const root = await scratchFolder();
  const write = (file, text) => writeFileSync(join(root, file), text);
  const run = vi.fn(async () => write('out', ''));
  async function runsAfter(change) {
    change();
    run.mockClear();
    await runUnlessCurrent(root, { name: 'step', inputs: ['src'], output: 'out', run });
    return run.mock.calls.length > 0;
  }
  mkdirSync(join(root, 'src'));

  expect(await runsAfter(() => write('src/a.ts', 'one'))).toBe(true);
  expect(await runsAfter(() => utimesSync(join(root, 'src/a.ts'), 1, 1))).toBe(false);
  expect(await runsAfter(() => write('src/a.test.ts', 'a test'))).toBe(false);
  expect(await runsAfter(() => write('src/a.ts', 'two'))).toBe(true);
  expect(await runsAfter(() => rmSync(join(root, 'out')))).toBe(true);

  run.mockRejectedValueOnce(new Error('Cut short'));
  await expect(runsAfter(() => write('src/a.ts', 'three'))).rejects.toThrow('Cut short');
  expect(await runsAfter(() => write('src/a.ts', 'two'))).toBe(true);
});
