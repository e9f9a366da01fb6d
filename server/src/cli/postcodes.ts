import { plural } from '@treejobs/domain/text/plural';
import { SingleBar } from 'cli-progress';
import { Command } from 'commander';
import type { ImportReport } from '../features/postcodes/import/import-postcodes';
import { readConfig } from '../platform/config';

const AREAS_IN_GREAT_BRITAIN = 120;

function summarise(report: ImportReport, dataDir: string): string {
  const { postcodes, areas, terminated, unlocated, withoutDistrictName } = report;
  const lines = [
    `Imported ${plural(postcodes, 'postcode')} in ${plural(areas, 'area')} from ${report.products.join(' and ')}.`,
    `Skipped ${plural(terminated, 'terminated postcode')} and ${plural(unlocated, 'postcode')} without a location.`,
    withoutDistrictName > 0 &&
      `The nearest town's county stands in for the district of ${plural(withoutDistrictName, 'postcode')}.`,
    !report.hasDistrictList &&
      'No list of district names was found (Codelist.xlsx, or the ONS names and codes file). Import a current download whole to get them.',
    areas < AREAS_IN_GREAT_BRITAIN &&
      `Warning: Great Britain has ${AREAS_IN_GREAT_BRITAIN} areas. Postcodes in the rest will be refused until you import the whole download.`,
    `Saved in ${dataDir}. Start or restart the server to use them.`,
  ];
  return lines.filter(Boolean).join('\n');
}

async function runImport(file: string, { allowSmaller = false }): Promise<void> {
  const { dataDir } = readConfig(process.env);
  // Loaded here so that the other commands don't wait for the projection and spreadsheet libraries.
  const { importPostcodes } = await import('../features/postcodes/import/import-postcodes');
  const bar = new SingleBar({ format: 'Reading [{bar}] {percentage}%', noTTYOutput: true });
  bar.start(1, 0);
  const report = await importPostcodes(file, {
    dataDir,
    allowSmaller,
    onProgress: (done) => bar.update(done),
  }).finally(() => bar.stop());
  console.log(summarise(report, dataDir));
}

export function postcodesCommand(): Command {
  const postcodes = new Command('postcodes').description('manage the postcode data');
  postcodes
    .command('import')
    .description('import Code-Point Open or the ONS Postcode Directory, replacing the data in use')
    .argument('<file>', 'the zip as downloaded, its unpacked folder, or one .csv or .csv.gz file')
    .option('--allow-smaller', 'go ahead even if it covers less than the data already imported')
    .action(runImport);
  return postcodes;
}
