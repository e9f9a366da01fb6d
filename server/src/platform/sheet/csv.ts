import { CsvError, type Info, parse } from 'csv-parse/sync';
import { MEGABYTE, type SheetRow, type SheetRules, tooManyRows, UnreadableSheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_LINES = 50;
const LONGEST_HEADER = 20_000;
const HAS_A_VALUE = /[^\s,;|"]/;

function records(text: string, delimiter: string, to: number) {
  const lenient = { relax_column_count: true, relax_quotes: true, ltrim: true };
  return parse(text, { delimiter, to, info: true, ...lenient }) as unknown as {
    record: string[];
    info: Info;
  }[];
}

/** A title, or any line read with the wrong separator, may not parse at all. */
function recordsOrNone(lines: string[], delimiter: string, to: number): string[][] {
  try {
    return records(lines.join('\n').slice(0, LONGEST_HEADER), delimiter, to).map(({ record }) => record);
  } catch (error) {
    if (error instanceof CsvError) return [];
    throw error;
  }
}

/** The first row that is a header or, without one, the top of the file and whatever splits it the most. */
function findStart(lines: string[], { rateHeader }: SheetRules): { index: number; delimiter: string } {
  for (const index of lines.slice(0, MOST_TITLE_LINES).keys()) {
    const start = lines.slice(index, index + MOST_TITLE_LINES);
    const ratings = DELIMITERS.map((delimiter) => rateHeader(recordsOrNone(start, delimiter, 1)[0] ?? []));
    const best = Math.max(...ratings);
    if (best > 0) return { index, delimiter: DELIMITERS[ratings.indexOf(best)] ?? ',' };
  }
  const top = lines.slice(0, MOST_TITLE_LINES);
  const counts = DELIMITERS.map((delimiter) => recordsOrNone(top, delimiter, MOST_TITLE_LINES).flat().length);
  return { index: 0, delimiter: DELIMITERS[counts.indexOf(Math.max(...counts))] ?? ',' };
}

export function readCsv(file: Buffer, rules: SheetRules): SheetRow[] {
  if (file.length > rules.maxMegabytes.csv * MEGABYTE) {
    throw new UnreadableSheet(`That file is over ${rules.maxMegabytes.csv} MB. Split it up.`);
  }
  const text = new TextDecoder().decode(file);
  if (/[\ufffd\0]/.test(text)) {
    throw new UnreadableSheet(
      'That file is not UTF-8 text. Save it as "CSV UTF-8" or as an Excel workbook (.xlsx).',
    );
  }
  const lines = text.split(/\r\n?|\n/);
  lines.length = lines.findLastIndex((line) => HAS_A_VALUE.test(line)) + 1;
  const { index, delimiter } = findStart(lines, rules);

  // Read apart, so that a stray quotation mark in a title can't swallow the table.
  const titles = lines.slice(0, index).map((line, at) => ({
    line: at + 1,
    cells: recordsOrNone([line], delimiter, 1)[0] ?? [],
  }));
  try {
    const table = records(lines.slice(index).join('\n'), delimiter, rules.maxRows + 1);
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
