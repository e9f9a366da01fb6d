import { readFile } from 'node:fs/promises';
import { plural } from '@treejobs/domain/text/plural';
import { createDataSetWriter, type DataSet, loadDataSet, saveDataSet } from '../data-set';
import { officialFile, SHIPPED } from '../files';
import { createCountyFinder } from '../nearest-county';
import { readDistrictNames } from './district-names';
import { type Download, openDownload } from './download';
import type { SourceRow } from './layouts';
import { readRows } from './read-rows';

interface ImportOptions {
  dataDir: string;
  /** Goes ahead even though the new data covers less than the data that it replaces. */
  allowSmaller: boolean;
  onProgress(fractionDone: number): void;
}

/** Editions differ by well under 1%, so losing more than this means that the file is only a part. */
const LARGEST_LOSS = 0.05;

const countUnits = (dataSet: DataSet) =>
  [...dataSet.values()].reduce((sum, { unitCount }) => sum + unitCount, 0);

async function convert({ data, documents }: Download, onProgress: ImportOptions['onProgress']) {
  const districts = await readDistrictNames(documents);
  const countyAt = createCountyFinder(JSON.parse(await readFile(SHIPPED.towns, 'utf8')));
  const writer = createDataSetWriter();
  const counts = { terminated: 0, unlocated: 0, withoutDistrictName: 0 };

  function onRow(row: SourceRow): void {
    if (typeof row === 'string') {
      counts[row]++;
      return;
    }
    const { postcode, point } = row;
    const district = districts.get(row.districtCode);
    if (!district) counts.withoutDistrictName++;
    writer.add({
      postcode,
      latitude: point.lat,
      longitude: point.lng,
      admin_district: district ?? countyAt(point),
    });
  }

  const totalBytes = data.reduce((sum, { size }) => sum + size, 0);
  let doneBytes = 0;
  function onBytes(count: number): void {
    doneBytes += count;
    onProgress(doneBytes / totalBytes);
  }

  const products = new Set<string>();
  for (const file of data) products.add(await readRows(file, { onRow, onBytes }));
  return { dataSet: writer.finish(), products: [...products], counts, hasDistrictList: districts.size > 0 };
}

function refuseIfSmaller(next: DataSet, current: DataSet): void {
  const lostAreas = [...current.keys()].filter((area) => !next.has(area));
  const [count, currentCount] = [countUnits(next), countUnits(current)];
  if (lostAreas.length === 0 && count >= currentCount * (1 - LARGEST_LOSS)) return;

  const examples = `${lostAreas.slice(0, 5).join(', ')}${lostAreas.length > 5 ? '…' : ''}`;
  const lacking = lostAreas.length > 0 ? `, and lacks ${plural(lostAreas.length, 'area')} (${examples})` : '';
  throw new Error(
    `This has ${plural(count, 'postcode')} where the data in use has ${currentCount.toLocaleString('en-GB')}${lacking}. ` +
      'Nothing was changed. To replace it all the same, add --allow-smaller.',
  );
}

/** Replaces the official data, or throws and leaves it as it was. */
export async function importPostcodes(path: string, { dataDir, allowSmaller, onProgress }: ImportOptions) {
  const download = await openDownload(path);
  const { dataSet, counts, ...about } = await convert(download, onProgress).finally(download.close);
  if (download.data.length === 0) throw new Error(`${path} has no CSV files. Download the CSV edition.`);
  if (dataSet.size === 0) {
    throw new Error(
      `${path} has no live postcode with a location (${counts.terminated} terminated, ${counts.unlocated} without a location). Nothing was changed.`,
    );
  }

  // Data that is missing or unreadable needs no protecting.
  const current = await loadDataSet(officialFile(dataDir)).catch(() => undefined);
  if (current && !allowSmaller) refuseIfSmaller(dataSet, current);
  await saveDataSet(officialFile(dataDir), dataSet);
  return { ...about, ...counts, postcodes: countUnits(dataSet), areas: dataSet.size };
}
export type ImportReport = Awaited<ReturnType<typeof importPostcodes>>;
