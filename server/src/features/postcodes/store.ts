import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createPostcodeLookup, type PostcodeLookup } from '@treejobs/domain/postcodes/lookup';
import { type Config, isProduction } from '../../platform/config';
import { readAdditions, withAdditions } from './additions';
import { type DataSet, loadDataSet } from './data-set';
import { additionsFile, officialFile, replaceFile, SHIPPED } from './files';

export interface PostcodeStore extends PostcodeLookup {
  /** The file that a browser loads for an area such as "SY", with the additions in it. */
  areaFile(area: string): Uint8Array | undefined;
}

const HOW_TO_IMPORT =
  'Download Code-Point Open from https://osdatahub.os.uk/downloads/open/CodePointOpen and run: treejobs postcodes import FILE';

export async function loadOfficialData(dataDir: string): Promise<DataSet> {
  const path = officialFile(dataDir);
  if (!existsSync(path))
    throw new Error(`There is no official postcode data in ${dataDir}. ${HOW_TO_IMPORT}`);
  return loadDataSet(path).catch((cause: unknown) => {
    throw new Error(`The postcode data in ${path} can't be read. ${HOW_TO_IMPORT}`, { cause });
  });
}

function loadStarterData(): Promise<DataSet> {
  return loadDataSet(SHIPPED.starter).catch((cause: unknown) => {
    throw new Error('The starter postcodes are not built. Run: npx tsx scripts/starter-postcodes.ts', {
      cause,
    });
  });
}

/** The operator's own copy, which starts as the shipped file. */
export async function loadOperatorAdditions(dataDir: string) {
  const path = additionsFile(dataDir);
  if (!existsSync(path)) await replaceFile(path, await readFile(SHIPPED.additions));
  return readAdditions(path);
}

export async function openPostcodes(config: Config): Promise<PostcodeStore> {
  const { dataDir } = config;
  const isOfficial = isProduction(config) || existsSync(officialFile(dataDir));
  const base = await (isOfficial ? loadOfficialData(dataDir) : loadStarterData());
  const dataSet = withAdditions(base, await loadOperatorAdditions(dataDir));
  const areaFile = (area: string) => dataSet.get(area)?.bytes;
  return { ...createPostcodeLookup(async (area) => areaFile(area)), areaFile };
}
