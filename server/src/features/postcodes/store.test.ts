import { mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createDataSetWriter, saveDataSet } from './data-set';
import { additionsFile, officialFile } from './files';
import { openPostcodes } from './store';

const HEADER = 'postcode,latitude,longitude,district\n';
const NEW_BUILD = { postcode: 'LL77 9ZZ', latitude: 53.25, longitude: -4.31, admin_district: 'Ynys Môn' };
const LERWICK = { postcode: 'ZE1 0AA', latitude: 60.15, longitude: -1.14, admin_district: 'Shetland' };

let dataDir: string;
beforeEach(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'treejobs-postcodes-'));
});
afterEach(() => rm(dataDir, { recursive: true }));

const openInProduction = () => openPostcodes({ dataDir, publicUrl: 'https://treejobs.example' });

async function openWithAdditions(contents: string | Buffer) {
  await writeFile(additionsFile(dataDir), contents);
  return openPostcodes({ dataDir });
}

async function saveOfficialData() {
  const writer = createDataSetWriter();
  writer.add(LERWICK);
  await saveDataSet(officialFile(dataDir), writer.finish());
}

test('production needs official data, and takes the additions over it', async () => {
  await expect(openInProduction()).rejects.toThrow('treejobs postcodes import FILE');
  await saveOfficialData();
  const postcodes = await openInProduction();
  expect((await postcodes.find('ZE1 0AA')).record).toEqual(LERWICK);
  expect((await postcodes.find('SY23 1AA')).found).toBe(true);
  expect((await postcodes.find('YO1 7FR')).found).toBe(false);
  expect(await readFile(additionsFile(dataDir), 'utf8')).toContain('SY23 1AA');
});

test('damaged official data stops the server instead of falling back', async () => {
  await saveOfficialData();
  await truncate(officialFile(dataDir), 40);
  await expect(openPostcodes({ dataDir })).rejects.toThrow("can't be read");
});

test('an addition corrects a unit and leaves its neighbours', async () => {
  const postcodes = await openWithAdditions(`${HEADER}YO1 7FR,54,-1,Elsewhere`);
  expect((await postcodes.find('YO1 7FR')).record.admin_district).toBe('Elsewhere');
  expect((await postcodes.find('YO1 7HH')).record.admin_district).toBe('York');
});

test.each([
  `${HEADER}ll779zz, 53.25 ,-4.31,"Ynys Môn"\n\n,,,\n`,
  '\ufeffNew builds\r\n\r\nPost code;Lat;Long;District\r\nLL77 9ZZ;53,25;-4,31;Ynys Môn\r\n',
  'District\tLongitude\tLatitude\tPostcode\tNote\nYnys Môn\t−4.31\t53.25\tLL77 9ZZ\tPhase 2',
])('reads additions saved as %j', async (contents) => {
  expect((await (await openWithAdditions(contents)).find('LL77 9ZZ')).record).toEqual(NEW_BUILD);
});

test.each([
  [`${HEADER}LL77,53.25,-4.31,Anglesey`, /line 2: "LL77" is not a full postcode/],
  [`${HEADER}\nLL77 9ZZ,-4.31,53.25,Anglesey`, /line 3: .* not a place in the UK/],
  [`${HEADER}LL77 9ZZ,53.25,,Anglesey`, /not a place in the UK/],
  [`${HEADER}LL77 9ZZ,53.25,-4.31,`, /needs a district/],
  [`${HEADER}BH1 9ZZ,50.72,-1.87,Bournemouth, Christchurch and Poole`, /more values than headings/],
  [Buffer.from(`${HEADER}LL77 9ZZ,53.25,-4.31,Ynys Môn`, 'latin1'), /not UTF-8/],
  ['LL77 9ZZ,53.25,-4.31,Anglesey', /with the headings/],
])('names the fault in bad additions %#', async (contents, message) => {
  await expect(openWithAdditions(contents)).rejects.toThrow(message);
});
