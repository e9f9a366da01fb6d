import { readFile } from 'node:fs/promises';
import { readArea } from '@treejobs/domain/postcodes/area-reader';
import type { PostcodeRecord } from '@treejobs/domain/postcodes/contract';
import { areaOf, formatPostcode, parsePostcode } from '@treejobs/domain/postcodes/shape';
import { parse } from 'csv-parse/sync';
import { isInBritishIsles } from './bounds';
import { createDataSetWriter, type DataSet } from './data-set';

export async function readAdditions(path: string): Promise<PostcodeRecord[]> {
  const rows: string[][] = parse(await readFile(path), { bom: true, trim: true, skip_empty_lines: true });
  return rows.slice(1).map(([typed = '', lat, lng, district = '']) => {
    const postcode = parsePostcode(typed);
    const point = { lat: Number(lat), lng: Number(lng) };
    if (!postcode?.inward || !isInBritishIsles(point))
      throw new Error(`${path}: check the row for "${typed}".`);
    return {
      postcode: formatPostcode(postcode),
      latitude: point.lat,
      longitude: point.lng,
      admin_district: district,
    };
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
