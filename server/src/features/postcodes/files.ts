import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { packageFile } from '../../platform/package-files';

/** Written by scripts/starter-postcodes.ts, and shipped in the package. */
export const SHIPPED = {
  starter: packageFile('generated/postcodes/starter.dat'),
  towns: packageFile('generated/postcodes/towns.json'),
  additions: packageFile('generated/postcodes/additions.csv'),
};

export const officialFile = (dataDir: string) => join(dataDir, 'postcodes', 'official.dat');
export const additionsFile = (dataDir: string) => join(dataDir, 'postcode-additions.csv');

/** A reader sees the old file or the new one, whole, whatever happens to this process. */
export async function replaceFile(path: string, contents: Uint8Array | string): Promise<void> {
  const draft = `${path}.${randomUUID()}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(draft, contents, { flush: true });
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}
