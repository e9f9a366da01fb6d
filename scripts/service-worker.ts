import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { injectManifest } from 'workbox-build';
import { packageFile } from '../server/src/platform/package-files';

const LARGEST_FILE_BYTES = 5 * 1024 * 1024;

/** Writes sw.js, with the list of this export's files that it keeps for when there is no network. */
export async function writeServiceWorker(webDir: string): Promise<void> {
  // A worker whose importScripts fails never installs, and says so only in each visitor's console.
  if (!existsSync(join(webDir, 'push-worker.js'))) throw new Error('app/public/push-worker.js is missing.');

  const worker = join(webDir, 'sw.js');
  await build({
    entryPoints: [packageFile('app/src/platform/service-worker/worker.ts')],
    outfile: worker,
    bundle: true,
    minify: true,
    target: 'es2022',
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  const { warnings } = await injectManifest({
    swSrc: worker,
    swDest: worker,
    globDirectory: webDir,
    // The QR decoder is left out: it is large, and connecting needs a signal anyway.
    globPatterns: ['**/*.{html,js,svg,png,ttf,webmanifest}'],
    globIgnores: ['push-worker.js'],
    // These are named by their content, so the copy that the first screen has just downloaded will do.
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
  });
  if (warnings.length > 0) throw new Error(`The app would not open offline.\n${warnings.join('\n')}`);
}
