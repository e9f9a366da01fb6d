import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';
import { findColumns } from '../columns';
import type { SourceFile } from './download';

type NamedCode = [code: string, name: string];

/** Districts, London boroughs, metropolitan districts and unitary authorities. The other sheets list wards. */
const DISTRICT_SHEETS = ['DIS', 'LBO', 'MTD', 'UTA'];

/** "Sir Ceredigion - Ceredigion" is Ceredigion, and "City of Derby (B)" is Derby. */
function everydayName(name: string): string {
  return name
    .replace(/^.* - (the )?/, '')
    .replace(/( District| London Boro)?( \(B\))?$/, '')
    .replace(/^(City and County of the|(The )?City of|County of) |, (City|County) of$/, '');
}

async function fromCodeList(bytes: Buffer): Promise<NamedCode[]> {
  const sheets = await readExcelFile(bytes);
  return sheets
    .filter(({ sheet }) => DISTRICT_SHEETS.includes(sheet))
    .flatMap(({ data }) => data.map(([name, code]): NamedCode => [String(code), String(name)]));
}

function fromOnsList(bytes: Buffer): NamedCode[] {
  const [header = [], ...rows] = parse(bytes, { bom: true, relax_column_count: true });
  const columns = findColumns(header, { code: /^lad\d\dcd$/, name: /^lad\d\dnm$/ });
  return columns ? rows.map((row) => [row[columns.code] ?? '', row[columns.name] ?? '']) : [];
}

function readerFor({ name }: SourceFile) {
  if (/(^|\/)codelist\.xlsx$/i.test(name)) return fromCodeList;
  if (/(^|\/)LA(_UA|D)[^/]*names and codes[^/]*\.csv$/i.test(name)) return fromOnsList;
  return undefined;
}

/** District names by ONS code, from the list in either download. Empty when there is no such list. */
export async function readDistrictNames(documents: SourceFile[]): Promise<Map<string, string>> {
  const names = new Map<string, string>();
  for (const file of documents) {
    const read = readerFor(file);
    if (!read) continue;
    try {
      for (const [code, name] of await read(await buffer(await file.open()))) {
        if (code && name) names.set(code, everydayName(name));
      }
    } catch (cause) {
      throw new Error(`The district names in ${file.name} can't be read. Download it again.`, { cause });
    }
  }
  return names;
}
