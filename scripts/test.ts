import { spawnSync } from 'node:child_process';
import { CHROMIUM, HEADLESS_SHELL, installHint, obtainAll, POSTGRES, type Tool } from './test-tools';

const SUITES: { name: string; command: string; needs?: Tool }[] = [
  { name: 'Rules, scripts and the API on SQLite', command: 'npx vitest run --project=!postgres' },
  { name: 'The API on PostgreSQL', command: 'npx vitest run --project=postgres', needs: POSTGRES },
  { name: 'App screens', command: 'npm test -w app' },
  { name: 'End to end in Chromium', command: 'npx playwright test', needs: CHROMIUM },
];

const isCi = !/^(|0|false)$/.test(process.env.CI ?? '');
const found = obtainAll();
const env = {
  ...process.env,
  CHROMIUM_PATH: found.get(CHROMIUM),
  HEADLESS_SHELL_PATH: found.get(HEADLESS_SHELL),
};

const outcomes = SUITES.map(({ name, command, needs }) => {
  if (needs && !found.get(needs)) {
    return { isOk: !isCi, line: `SKIPPED  ${name}. It needs ${needs.name}: ${installHint(needs)}` };
  }
  console.log(`\n${name}: ${command}`);
  const { status, signal } = spawnSync(command, { shell: true, stdio: 'inherit', env });
  if (signal) process.exit(1);
  return { isOk: status === 0, line: `${status === 0 ? 'passed' : 'FAILED'}   ${name}` };
});

console.log(['', ...outcomes.map(({ line }) => line)].join('\n'));
process.exitCode = outcomes.every(({ isOk }) => isOk) ? 0 : 1;
