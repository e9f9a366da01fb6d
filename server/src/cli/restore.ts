import { Command } from 'commander';
import { describe } from '../platform/backup/format';
import { readConfig } from '../platform/config';
import { createLog } from '../platform/log';

const HELP = `
TREEJOBS_DATA must be a new folder. With DATABASE_URL the rows go into that empty PostgreSQL database,
whichever kind they came from. If it fails, it leaves nothing half done.`;

async function run(file: string): Promise<void> {
  const { restore } = await import('../platform/backup/restore');
  const config = readConfig(process.env);
  const totals = await restore(config, file, createLog(process.stderr));
  console.log(
    `Restored ${describe(totals)} into ${config.databaseUrl ? 'PostgreSQL and ' : ''}${config.dataDir}.`,
  );
}

export const restoreCommand = () =>
  new Command('restore')
    .description('fill a new server from a backup')
    .argument('<file>', 'a file made by treejobs backup')
    .addHelpText('after', HELP)
    .action(run);
