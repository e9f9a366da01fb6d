import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { openPostcodes } from '../store';
import { importPostcodes } from './import-postcodes';

const zip = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, body]) => [name, Buffer.from(body)])));

function codeList(rows: string[][]) {
  const cell = (text, at) => `<c r="${at}" t="inlineStr"><is><t>${text}</t></is></c>`;
  const cells = rows.map(
    ([name, code], n) => `<row r="${n + 1}">${cell(name, `A${n + 1}`)}${cell(code, `B${n + 1}`)}</row>`,
  );
  const schema = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zip({
    'xl/workbook.xml': `<workbook xmlns:r="${schema}"><sheets><sheet name="UTA" r:id="s"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="s" Type="${schema}/worksheet" Target="uta.xml"/></Relationships>`,
    'xl/uta.xml': `<worksheet><sheetData>${cells.join('')}</sheetData></worksheet>`,
  });
}

const codePointRow = (postcode, eastings, northings, district = '') =>
  `"${postcode}",10,${eastings},${northings},"","","","","${district}",""\n`;

// The grid reference of the Airy transit circle at Greenwich, which is at 51.4778, -0.0015.
const GREENWICH = codePointRow('SE10 9ZZ', 538_883, 177_321, 'E09000011');
const CODE_POINT = {
  'Data/CSV/se.csv': GREENWICH + codePointRow('SE1 9ZZ', 0, 0),
  'Data/CSV/ll.csv': codePointRow('LL77 9ZZ', 246_000, 375_500, 'W06000001'),
  'Doc/Code-Point_Open_Column_Headers.csv': 'PC,PQ,EA,NO,CY,RH,LH,CC,DC,WC\n',
  'Doc/Codelist.xlsx': codeList([
    ['Greenwich London Boro', 'E09000011'],
    ['Sir Ynys Mon - Isle of Anglesey', 'W06000001'],
  ]),
};

const onsRows = (district = 'oslaua') => `pcd,pcds,doterm,${district},lat,long
"BT1 9ZZ","BT1 9ZZ","","N09000003",54.596512,-5.930149
"BT1 9ZY","BT1 9ZY","199606","N09000003",54.596512,-5.930149
"JE2 9ZZ","JE2 9ZZ","","L99999999",99.999999,0.000000
`;

let dataDir: string;
beforeEach(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'treejobs-import-'));
});
afterEach(() => rm(dataDir, { recursive: true }));

/** Saves the files in a new folder, and imports that folder or a path in it. */
async function importFiles(files, path = '', allowSmaller = false) {
  const folder = await mkdtemp(join(dataDir, 'download-'));
  for (const [name, body] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), body);
  }
  return importPostcodes(join(folder, path), { dataDir, allowSmaller, onProgress() {} });
}
const importFile = (name, body, allowSmaller?) => importFiles({ [name]: body }, name, allowSmaller);
const find = async (postcode) => (await (await openPostcodes({ dataDir })).find(postcode)).record;

describe('Code-Point Open', () => {
  test.each([
    ['the zip', () => importFile('codepo_gb.zip', zip({ ...CODE_POINT, '__MACOSX/Data/CSV/._se.csv': 'x' }))],
    ['the folder', () => importFiles(CODE_POINT)],
    ['the CSV folder', () => importFiles(CODE_POINT, 'Data/CSV')],
  ])('imports %s with its district names', async (_, run) => {
    expect(await run()).toMatchObject({ postcodes: 2, areas: 2, unlocated: 1, withoutDistrictName: 0 });
    expect(await find('SE10 9ZZ')).toMatchObject({
      latitude: expect.closeTo(51.4778, 3),
      longitude: expect.closeTo(-0.0015, 3),
      admin_district: 'Greenwich',
    });
    expect((await find('LL77 9ZZ')).admin_district).toBe('Isle of Anglesey');
  });

  test("an old edition has unspaced postcodes, and gets the nearest town's county", async () => {
    const files = {
      'Data/CSV/se.csv': GREENWICH.replace(' ', '').replace('\n', '\r\n'),
      'Doc/Codelist.xls': 'x',
    };
    expect(await importFiles(files)).toMatchObject({ hasDistrictList: false, withoutDistrictName: 1 });
    expect((await find('SE10 9ZZ')).admin_district).toBe('Greater London');
  });

  test.each([
    `\ufeffPostcodes\n\n${GREENWICH},,,\n`,
    `${CODE_POINT['Doc/Code-Point_Open_Column_Headers.csv']}Postcode,Q,Eastings,Northings,,,,,Admin_district_code,Ward\n${GREENWICH}`,
    GREENWICH.replaceAll(',', ';'),
    GREENWICH + GREENWICH,
  ])('reads one file saved as %j', async (contents) => {
    expect(await importFile('se.csv', contents)).toMatchObject({ postcodes: 1 });
  });
});

describe('the ONS Postcode Directory', () => {
  test.each([
    ['old.csv', onsRows()],
    ['new.csv.gz', gzipSync(onsRows('lad25cd'))],
  ])('imports the live, located rows of %s', async (name, body) => {
    expect(await importFile(name, body)).toMatchObject({ postcodes: 1, terminated: 1, unlocated: 1 });
    expect(await find('BT1 9ZZ')).toMatchObject({ latitude: 54.5965, longitude: -5.9301 });
  });

  test('reads each row of the zip once, and names its districts', async () => {
    const download = zip({
      'Data/ONSPD_UK.csv': onsRows(),
      'Data/multi_csv/ONSPD_UK_BT.csv': onsRows(),
      'Documents/LA_UA names and codes UK as at 04_23.csv': 'LAD23CD,LAD23NM\nN09000003,Belfast\n',
    });
    expect(await importFile('onspd.zip', download)).toMatchObject({ terminated: 1, withoutDistrictName: 0 });
    expect((await find('BT1 9ZZ')).admin_district).toBe('Belfast');
  });
});

describe('the data in use', () => {
  beforeEach(() => importFiles(CODE_POINT));

  test.each([
    ['se.csv', GREENWICH, /lacks 1 area \(LL\).*--allow-smaller/],
    ['se.csv', `${GREENWICH}"SE10 9ZY",10,5388`, /se.csv, line 2: This row has 3 columns/],
    ['se.csv', GREENWICH + GREENWICH.replace(',10,', ',,10,'), /line 2: This row has 11 columns/],
    ['se.csv', codePointRow('SE1O9', 538_883, 177_321) + GREENWICH, /line 1: "SE1O9" is not a full postcode/],
    ['se.csv', codePointRow('SE10 9ZZ', 51.47, -0.01), /not whole metres/],
    ['ons.csv', onsRows().replace('""', '"202001"'), /no live postcode/],
    ['ons.csv.gz', gzipSync(onsRows()).subarray(0, 60), /ons.csv.gz/],
    ['kit.csv', 'name,price\nChipper,90\n', /neither Code-Point Open nor/],
    ['cut.zip', zip(CODE_POINT).subarray(0, 200), /not a complete zip/],
    ['gpkg.zip', zip({ 'Data/codepo_gb.gpkg': 'x' }), /no CSV files/],
  ])('survives refused import %#, of %s', async (name, body, message) => {
    await expect(importFile(name, body)).rejects.toThrow(message);
    expect(await find('LL77 9ZZ')).toBeDefined();
    expect(await readdir(join(dataDir, 'postcodes'))).toEqual(['official.dat']);
  });

  test('gives way to less only when asked', async () => {
    await importFile('se.csv', GREENWICH, true);
    expect(await find('LL77 9ZZ')).toBeUndefined();
  });
});
