import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';

const NOT_INPUTS = ['**/node_modules', '**/*.test.*', '**/testing', 'app/{ios,android,dist}'];

export interface BuildStep {
  name: string;
  /** Globs from the root. */
  inputs: string[];
  output: string;
  run(): Promise<void>;
}

function hashOf(root: string, inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of globSync(inputs, { cwd: root, ignore: NOT_INPUTS }).sort()) {
    hash.update(`${file}\0`).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

/** Goes by content and not by dates, which a clone or a change of branch resets. */
export async function runUnlessCurrent(
  root: string,
  { name, inputs, output, run }: BuildStep,
): Promise<void> {
  const stamps = join(root, 'generated/built-from');
  const stamp = join(stamps, name);
  const hash = hashOf(root, inputs);
  if (existsSync(join(root, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;

  rmSync(stamp, { force: true });
  await run();
  mkdirSync(stamps, { recursive: true });
  writeFileSync(stamp, hash);
}
