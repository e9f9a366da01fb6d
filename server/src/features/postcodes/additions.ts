import { readFile } from 'node:fs/promises';
import { readArea } from '@treejobs/domain/postcodes/area-reader';
import type { PostcodeRecord } from '@treejobs/domain/postcodes/contract';
import { areaOf } from '@treejobs/domain/postcodes/shape';
import { parse } from 'csv-parse/sync';
import { findColumns, isBlankRow } from './columns';
import { createDataSetWriter, type DataSet } from './data-set';
import { readDegrees, readFullPostcode } from './unit';

const HEADINGS = {
  postcode: /^postcode$/,
  latitude: /^lat(itude)?$/,
  longitude: /^(longitude|long?|lng)$/,
  district: /^(admin)?district$/,
};
type Columns = Record<keyof typeof HEADINGS, number>;

/** The header may lie below a title, and shows which separator the spreadsheet used. */
function findHeader(lines: string[]) {
  for (const [index, line] of lines.entries()) {
    for (const delimiter of [',', ';', '\t', '|']) {
      const headings = line.split(delimiter);
      const columns = findColumns(headings, HEADINGS);
      if (columns) return { index, delimiter, columns, width: headings.length };
    }
  }
  return undefined;
}

function readAddition(row: string[], columns: Columns, width: number): PostcodeRecord {
  if (!isBlankRow(row.slice(width))) {
    throw new Error('There are more values than headings. Put quotes around a value that has a comma in it.');
  }
  const cell = (name: keyof Columns) => row[columns[name]]?.trim() ?? '';
  const postcode = readFullPostcode(cell('postcode'));
  const { lat, lng } = readDegrees(cell('latitude'), cell('longitude'));
  if (!cell('district')) throw new Error(`${postcode} needs a district.`);
  return { postcode, latitude: lat, longitude: lng, admin_district: cell('district') };
}

export async function readAdditions(path: string): Promise<PostcodeRecord[]> {
  const lines = (await readFile(path, 'utf8')).split(/\r\n?|\n/);
  if (isBlankRow(lines)) return [];
  const header = findHeader(lines);
  if (!header) {
    throw new Error(
      `${path} must be a UTF-8 CSV file with the headings postcode, latitude, longitude and district.`,
    );
  }

  const { delimiter, columns, width } = header;
  return lines.flatMap((line, index) => {
    if (index <= header.index || line.startsWith('#')) return [];
    try {
      if (line.includes('\ufffd')) throw new Error('This is not UTF-8 text. Save the file as "CSV UTF-8".');
      const [row = []] = parse(line, { delimiter, trim: true, relax_quotes: true });
      return isBlankRow(row) ? [] : readAddition(row, columns, width);
    } catch (cause) {
      throw new Error(`${path}, line ${index + 1}: ${(cause as Error).message}`, { cause });
    }
  });
}

/** Rewrites only the areas that the additions touch. An addition replaces a unit with the same postcode. */
export function withAdditions(dataSet: DataSet, additions: PostcodeRecord[]): DataSet {
  const writer = createDataSetWriter();
  for (const area of new Set(additions.map(({ postcode }) => areaOf(postcode)))) {
    const existing = dataSet.get(area);
    if (existing) readArea(existing.bytes).forEachUnit(writer.add);
  }
  for (const addition of additions) writer.add(addition);
  return new Map([...dataSet, ...writer.finish()]);
}
