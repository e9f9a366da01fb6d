import { Command } from 'commander';
import { describe } from '../platform/backup/format';
import { readConfig } from '../platform/config';
import { createLog } from '../platform/log';

const HELP = `
Give it the server's TREEJOBS_DATA and DATABASE_URL. It is safe while the server runs.
The file holds everyone's data and the signing key, so keep it private.`;

async function run(file: string): Promise<void> {
  const { backUp } = await import('../platform/backup/back-up');
  const totals = await backUp(readConfig(process.env), file, createLog(process.stderr));
  console.log(`Saved ${describe(totals)} in ${file}.`);
}

export const backupCommand = () =>
  new Command('backup')
    .description('save the database, uploads and keys in one file')
    .argument('<file>', 'a new file, such as treejobs-2027-01-31.tar.gz')
    .addHelpText('after', HELP)
    .action(run);
