import { PassThrough, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { plural } from '@treejobs/domain/text/plural';
import { CsvError, parse } from 'csv-parse';
import { isBlankRow } from '../columns';
import type { SourceFile } from './download';
import { type Layout, layoutFromData, layoutFromHeader, type SourceRow } from './layouts';

const MOST_TITLE_ROWS = 20;
/** Real rows are under 1 kB. The limit stops an unclosed quote from swallowing the file. */
const LONGEST_ROW = 20_000;

const NOT_POSTCODE_DATA =
  'This is neither Code-Point Open nor the ONS Postcode Directory. Give the zip as downloaded, its unpacked folder, or one of its CSV files.';

interface Listeners {
  onRow(row: SourceRow): void;
  onBytes(count: number): void;
}

/** Streams one CSV file, and says which product it is. Stops at the first row that it can't read. */
export async function readRows(file: SourceFile, { onRow, onBytes }: Listeners): Promise<Layout['product']> {
  let layout: Layout | undefined;
  let line = 0;
  let width = 0;

  function take(row: string[]): void {
    line++;
    if (isBlankRow(row)) return;
    // Headers recur where files were joined together.
    const announced = !/\d/.test(row[0] ?? '') || !layout ? layoutFromHeader(row) : undefined;
    if (announced || !layout) width = row.length;
    layout = announced ?? layout ?? layoutFromData(row);
    if (!layout && line > MOST_TITLE_ROWS) throw new Error(NOT_POSTCODE_DATA);
    if (!layout || announced) return;
    // A stray separator would move the wrong numbers into the coordinates.
    if (row.length !== width) {
      throw new Error(
        `This row has ${plural(row.length, 'column')} and the first has ${width}. The file may be cut short or edited.`,
      );
    }
    onRow(layout.read((index) => row[index]?.trim() ?? ''));
  }

  try {
    await pipeline(
      await file.open(),
      async function* (chunks: AsyncIterable<Buffer>) {
        for await (const chunk of chunks) {
          onBytes(chunk.length);
          yield chunk;
        }
      },
      /\.gz$/i.test(file.name) ? createGunzip() : new PassThrough(),
      parse({
        bom: true,
        delimiter: [',', ';', '\t'],
        relax_column_count: true,
        max_record_size: LONGEST_ROW,
        record_delimiter: ['\r\n', '\n', '\r'],
      }),
      new Writable({
        objectMode: true,
        write(row: string[], _encoding, done) {
          try {
            take(row);
          } catch (error) {
            return done(error as Error);
          }
          done();
        },
      }),
    );
  } catch (cause) {
    if (!layout) throw new Error(`${file.name}: ${NOT_POSTCODE_DATA}`, { cause });
    // The parser runs ahead of `line`, and its own messages say where it stopped.
    const where = cause instanceof CsvError ? file.name : `${file.name}, line ${line}`;
    throw new Error(`${where}: ${(cause as Error).message}`, { cause });
  }
  if (!layout) throw new Error(`${file.name}: ${NOT_POSTCODE_DATA}`);
  return layout.product;
}
