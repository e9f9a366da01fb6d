import { readFile } from 'node:fs/promises';
import { type AreaWriter, createAreaWriter } from '@treejobs/domain/postcodes/area-writer';
import type { PostcodeRecord } from '@treejobs/domain/postcodes/contract';
import { frame, unframe } from '@treejobs/domain/postcodes/framing';
import { areaOf } from '@treejobs/domain/postcodes/shape';
import { replaceFile } from './files';

/** Area files by area. On disk they are a single file, so that one rename replaces them all. */
export type DataSet = Map<string, { bytes: Uint8Array; unitCount: number }>;

type Header = [area: string, byteLength: number, unitCount: number][];

export function createDataSetWriter() {
  const writers = new Map<string, AreaWriter>();
  return {
    add(unit: PostcodeRecord): void {
      const area = areaOf(unit.postcode);
      const writer = writers.get(area) ?? createAreaWriter();
      writers.set(area, writer);
      writer.add(unit);
    },
    finish: (): DataSet => new Map([...writers].map(([area, writer]) => [area, writer.finish()])),
  };
}

export async function saveDataSet(path: string, dataSet: DataSet): Promise<void> {
  const header: Header = [...dataSet].map(([area, { bytes, unitCount }]) => [area, bytes.length, unitCount]);
  await replaceFile(path, frame(header, Buffer.concat([...dataSet.values()].map(({ bytes }) => bytes))));
}

export async function loadDataSet(path: string): Promise<DataSet> {
  const { header, body } = unframe<Header>(await readFile(path));
  const dataSet: DataSet = new Map();
  let start = 0;
  for (const [area, byteLength, unitCount] of header) {
    dataSet.set(area, { bytes: body.subarray(start, start + byteLength), unitCount });
    start += byteLength;
  }
  if (start !== body.length) throw new Error('The file is incomplete.');
  return dataSet;
}
