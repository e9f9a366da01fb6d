import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withAdditions } from '../server/src/features/postcodes/additions';
import type { DataSet } from '../server/src/features/postcodes/data-set';
import { loadOfficialData, loadOperatorAdditions } from '../server/src/features/postcodes/store';
import { packageFile } from '../server/src/platform/package-files';

const FOLDER = packageFile('app/generated/postcodes');
export const PHONE_INDEX = join(FOLDER, 'index.js');
/** Present only beside official data, so that a store build can check for it. */
const OFFICIAL_MARK = join(FOLDER, 'OFFICIAL');

export const hasOfficialPhonePostcodes = () => existsSync(OFFICIAL_MARK);

/** One asset for each area, and an index, because Metro bundles only files that a `require` names. */
export async function writePhonePostcodes(dataSet: DataSet): Promise<void> {
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER, { recursive: true });
  for (const [area, { bytes }] of dataSet) await writeFile(join(FOLDER, `${area}.bin`), bytes);
  const entries = [...dataSet.keys()].map((area) => `  ${area}: require('./${area}.bin'),\n`);
  await writeFile(PHONE_INDEX, `module.exports = {\n${entries.join('')}};\n`);
}

async function bundleOfficialData(dataDir: string | undefined): Promise<void> {
  if (!dataDir) throw new Error('Usage: tsx scripts/phone-postcodes.ts DATA_FOLDER');
  const dataSet = withAdditions(await loadOfficialData(dataDir), await loadOperatorAdditions(dataDir));
  await writePhonePostcodes(dataSet);
  await writeFile(OFFICIAL_MARK, '');
  console.log(`Phone builds now bundle the official postcodes from ${dataDir}.`);
}

if (process.argv[1] === packageFile('scripts/phone-postcodes.ts')) {
  await bundleOfficialData(process.argv[2]).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
