import { hkdfSync, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from './config';
import { MIN_KEY_LENGTH } from './setting-formats';

/** One key for each use, all derived from the signing key. */
export type Keys = Record<'sessions' | 'digests' | 'sealedMail' | 'webPush', Uint8Array<ArrayBuffer>>;

async function keptKey(dataDir: string): Promise<string> {
  const file = join(dataDir, 'signing-key');
  if (!existsSync(file)) await writeFile(file, randomBytes(32).toString('hex'), { mode: 0o600, flag: 'wx' });
  const key = (await readFile(file, 'utf8')).trim();
  if (key.length >= MIN_KEY_LENGTH) return key;
  throw new Error(`${file} is damaged. Restore it, or delete it, which signs everyone out.`);
}

export async function loadKeys({ signingKey, dataDir }: Config): Promise<Keys> {
  const secret = signingKey ?? (await keptKey(dataDir));
  const derive = (use: keyof Keys) => new Uint8Array(hkdfSync('sha256', secret, '', use, 32));
  return {
    sessions: derive('sessions'),
    digests: derive('digests'),
    sealedMail: derive('sealedMail'),
    webPush: derive('webPush'),
  };
}
