import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { packageFile } from '../server/src/platform/package-files';
import { scratchFolder } from '../server/src/testing/fixtures';

const LOCKED = {
  '': { version: '0.1.0' },
  'node_modules/oak': { version: '1.0.0' },
  'node_modules/oak-for-another-system': { version: '1.0.0', optional: true },
};
const INSTALL_FAILED = 7;

test.each([
  ['nothing is installed', undefined, INSTALL_FAILED],
  ['a package is missing', {}, INSTALL_FAILED],
  ['the lockfile has moved on', { 'node_modules/oak': { version: '0.9.0' } }, INSTALL_FAILED],
  ['all that this system needs is there', { 'node_modules/oak': { version: '1.0.0' } }, 0],
])('it installs only if it must, and fails when npm does: %s', async (_case, installed, expected) => {
  const cwd = await scratchFolder();
  mkdirSync(join(cwd, 'node_modules'));
  writeFileSync(join(cwd, 'npm'), `#!/bin/sh\nexit ${INSTALL_FAILED}`, { mode: 0o755 });
  writeFileSync(join(cwd, 'package-lock.json'), JSON.stringify({ packages: LOCKED }));
  if (installed) {
    writeFileSync(join(cwd, 'node_modules/.package-lock.json'), JSON.stringify({ packages: installed }));
  }
  const { status } = spawnSync(process.execPath, [packageFile('scripts/bootstrap.mjs')], {
    cwd,
    env: { PATH: cwd },
  });
  expect(status).toBe(expected);
});
