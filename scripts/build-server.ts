import { rmSync } from 'node:fs';
import { build } from 'esbuild';
import { globSync } from 'tinyglobby';
import manifest from '../package.json';
import { packageFile } from '../server/src/platform/package-files';
import type { BuildStep } from './build-step';

/** Every start needs these, and finding and loading their many small files was a third of it. */
const BUNDLED = /^(arktype|kysely|jose|fastify|@fastify\/.*|file-type|commander)$/;

export const serverStep: BuildStep = {
  name: 'server',
  inputs: ['server/src', 'domain/src', 'package.json', 'package-lock.json', 'scripts/build-server.ts'],
  output: 'dist/cli.js',
  async run() {
    console.error('Building the server.');
    for (const chunk of globSync('dist/cli-*.js', { cwd: packageFile('.'), absolute: true })) rmSync(chunk);
    await build({
      absWorkingDir: packageFile('.'),
      entryPoints: { cli: 'server/src/cli/main.ts' },
      outdir: 'dist',
      bundle: true,
      // Keeps what the source imports lazily, such as the postcode importer, out of every start.
      splitting: true,
      chunkNames: 'cli-[hash]',
      platform: 'node',
      target: 'node20',
      format: 'esm',
      external: Object.keys(manifest.dependencies).filter((name) => !BUNDLED.test(name)),
      // For the bundled packages that are CommonJS.
      banner: {
        js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
      },
    });
  },
};
