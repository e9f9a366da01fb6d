import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { CsvError, type Info, parse } from 'csv-parse';
import { MEGABYTE, type SheetRow, type SheetRules, tooManyRows, UnreadableSheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_LINES = 50;
const LONGEST_HEADER = 10_000;
const PIECE_BYTES = 4096;
const HAS_A_VALUE = /[^\s,;|"]/;

async function* inPieces(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    await letOthersRun();
    yield bytes.subarray(start, start + PIECE_BYTES);
  }
}

function records(text: string, delimiter: string, to: number): Promise<{ record: string[]; info: Info }[]> {
  const lenient = { relax_column_count: true, relax_quotes: true, ltrim: true };
  const parser = parse({ delimiter, to, info: true, ...lenient });
  return Readable.from(inPieces(Buffer.from(text)))
    .pipe(parser)
    .toArray();
}

/** A title, or any line read with the wrong separator, may not parse at all. */
async function firstRecord(lines: string[], delimiter: string): Promise<string[]> {
  try {
    return (await records(lines.join('\n').slice(0, LONGEST_HEADER), delimiter, 1))[0]?.record ?? [];
  } catch (error) {
    if (error instanceof CsvError) return [];
    throw error;
  }
}

const bestOf = (ratings: number[]) => DELIMITERS[ratings.indexOf(Math.max(...ratings))] ?? ',';

/** The first row that is a header or, without one, the top of the file and whatever splits it the most. */
async function findStart(lines: string[], { rateHeader }: SheetRules) {
  const cellCounts = DELIMITERS.map(() => 0);
  for (const index of lines.slice(0, MOST_TITLE_LINES).keys()) {
    const ratings: number[] = [];
    for (const [at, delimiter] of DELIMITERS.entries()) {
      const cells = await firstRecord(lines.slice(index, index + MOST_TITLE_LINES), delimiter);
      ratings.push(rateHeader(cells));
      cellCounts[at] = (cellCounts[at] ?? 0) + cells.length;
    }
    if (ratings.some(Boolean)) return { index, delimiter: bestOf(ratings) };
  }
  return { index: 0, delimiter: bestOf(cellCounts) };
}

export async function readCsv(file: Buffer, rules: SheetRules): Promise<SheetRow[]> {
  if (file.length > rules.maxMegabytes.csv * MEGABYTE) {
    throw new UnreadableSheet(`That file is over ${rules.maxMegabytes.csv} MB. Split it up.`);
  }
  const text = new TextDecoder().decode(file);
  if (/[\ufffd\0]/.test(text)) {
    throw new UnreadableSheet(
      'That file is not UTF-8 text, so its £ signs and accents would be misread. In Excel, use Save As, choose "CSV UTF-8" or "Excel Workbook (.xlsx)", and import the new file.',
    );
  }
  const lines = text.split(/\r\n?|\n/);
  lines.length = lines.findLastIndex((line) => HAS_A_VALUE.test(line)) + 1;
  const { index, delimiter } = await findStart(lines, rules);

  // Read apart, so that a stray quotation mark in a title can't swallow the table.
  const titles: SheetRow[] = [];
  for (const title of lines.slice(0, index)) {
    titles.push({ line: titles.length + 1, cells: await firstRecord([title], delimiter) });
  }
  try {
    const table = await records(lines.slice(index).join('\n'), delimiter, rules.maxRows + 1);
    if (table.length > rules.maxRows) throw tooManyRows(rules);
    const rows = table.map(({ record }, at) => ({
      line: index + (table[at - 1]?.info.lines ?? 0) + 1,
      cells: record,
    }));
    return [...titles, ...rows];
  } catch (cause) {
    if (!(cause instanceof CsvError)) throw cause;
    const fault =
      cause.code === 'CSV_QUOTE_NOT_CLOSED'
        ? 'opens a quotation mark that is never closed'
        : 'is not valid CSV';
    throw new UnreadableSheet(`Row ${index + Number(cause.records) + 1} ${fault}.`, { cause });
  }
}
