#!/usr/bin/env node
import { Command } from 'commander';
import { demoCommand } from './demo';
import { postcodesCommand } from './postcodes';
import { serveCommand } from './serve';
import { tipSitesCommand } from './tip-sites';

const program = new Command('treejobs')
  .description('The marketplace where UK tree work gets staffed.')
  .addCommand(serveCommand())
  .addCommand(demoCommand())
  .addCommand(postcodesCommand())
  .addCommand(tipSitesCommand());

try {
  await program.parseAsync();
} catch (error) {
  // A plain Error says what to put right. Anything else is a fault, whose stack is worth having.
  console.error(error instanceof Error && error.name === 'Error' ? error.message : error);
  process.exitCode = 1;
}
