import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { packageFile } from '../server/src/platform/package-files';

export function expoExport(outputDir: string, flags: string[], env: NodeJS.ProcessEnv = {}): void {
  const expo = createRequire(packageFile('app/package.json')).resolve('expo/bin/cli');
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [expo, 'export', '--output-dir', outputDir, ...flags],
    {
      cwd: packageFile('app'),
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
      encoding: 'utf8',
      maxBuffer: Number.POSITIVE_INFINITY,
    },
  );
  if (status !== 0) throw new Error(`expo export failed.\n${stdout}${stderr}`);
}
