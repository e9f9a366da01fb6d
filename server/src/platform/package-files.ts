import { fileURLToPath } from 'node:url';

// This module runs as itself from source, and as part of dist/cli.js once built.
const ROOT = new URL(import.meta.url.endsWith('.ts') ? '../../../' : '../', import.meta.url);

/** The absolute path of a file that ships in the package, given its path from the package root. */
export function packageFile(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, ROOT));
}
