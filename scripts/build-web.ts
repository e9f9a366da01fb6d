import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import { packageFile } from '../server/src/platform/package-files';
import type { BuildStep } from './build-step';
import { expoExport } from './expo-export';
import { writeServiceWorker } from './service-worker';
import { writeWebIcons } from './web-icons';

const COMPRESSIBLE = '**/*.{html,js,css,json,svg,ttf,otf,wasm}';

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

export const webStep: BuildStep = {
  name: 'web',
  inputs: [
    'app',
    '!app/generated/{postcodes,icons}',
    'domain/src',
    'package-lock.json',
    'scripts/{build-web,expo-export,service-worker,web-icons}.ts',
  ],
  output: 'dist/web/index.html',
  async run() {
    console.error('Building the web app.');
    const served = packageFile('dist/web');
    // A running server goes on serving the last export until this one is whole.
    const draft = packageFile(`app/.expo/web-${process.pid}`);
    try {
      // The web app always calls the server that served it, whichever one a phone build is set to.
      expoExport(draft, ['--platform', 'web'], { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_SERVER_URL: '' });
      await writeWebIcons(draft);
      await writeServiceWorker(draft);
      await Promise.all((await glob(COMPRESSIBLE, { cwd: draft, absolute: true })).map(precompress));
      await mkdir(dirname(served), { recursive: true });
      await rm(served, { recursive: true, force: true });
      await rename(draft, served);
    } finally {
      await rm(draft, { recursive: true, force: true });
    }
  },
};
