/** Finds the table in a CSV file as a spreadsheet saved it. */
import { CsvError, type Info, parse } from 'csv-parse/sync';
import { isBlankRow } from '../../postcodes/columns';

/** Matched without case, spaces, signs or a remark in brackets. */
const HEADINGS = {
  name: /^((tip)?(site)?name|tip|(tip)?site|nameof(tip)?site)$/,
  postcode: /^(site)?post(al)?code$/,
  accepts: /^(accept(s|ed)|takes|(accepted|tip)?materials?(accepted|taken)?|whatit(takes|accepts))$/,
  address: /^((site)?address(line)?\d?|street|town|village)$/,
  notes: /^((opening|access)?(notes?|hours|times)|open(ing)?|comments?|remarks?)$/,
  fee: /^(tip(ping)?|gate)?(fee|charge|cost|price)s?$/,
  verified: /^verified$/,
};
export type Column = keyof typeof HEADINGS;

const REQUIRED: Column[] = ['name', 'postcode', 'accepts'];
/** Several columns of these are joined, as "Address 1" and "Town" are. */
const JOINED_WITH: Partial<Record<Column, string>> = { address: ', ', notes: '\n', accepts: ',' };
const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_LINES = 50;

export interface SheetRow {
  line: number;
  /** Only the columns that the file has. */
  cells: Partial<Record<Column, string>>;
  overflows: boolean;
}

function columnOf(heading: string): Column | undefined {
  const bare = heading.toLowerCase().replace(/\(.*\)|[^a-z\d]/g, '');
  return (Object.keys(HEADINGS) as Column[]).find((column) => HEADINGS[column].test(bare));
}

function records(text: string, delimiter: string, to = -1) {
  const lenient = { relax_column_count: true, relax_quotes: true, ltrim: true };
  const parsed = parse(text, { delimiter, to, info: true, ...lenient });
  return parsed as unknown as { record: string[]; info: Info }[];
}

/** The header may lie below a title, and shows which separator the spreadsheet used. */
function findHeader(lines: string[]) {
  for (const index of lines.slice(0, MOST_TITLE_LINES).keys()) {
    const start = lines.slice(index, index + MOST_TITLE_LINES).join('\n');
    for (const delimiter of DELIMITERS) {
      const headings = firstRecord(start, delimiter);
      const columns = headings.map(columnOf);
      if (REQUIRED.every((column) => columns.includes(column)))
        return { index, delimiter, headings, columns };
    }
  }
  throw new Error('No header was found. The file needs a row with the headings Name, Postcode and Accepts.');
}

/** With the wrong separator, a line may not parse at all. */
function firstRecord(text: string, delimiter: string): string[] {
  try {
    return records(text, delimiter, 1)[0]?.record ?? [];
  } catch (error) {
    if (error instanceof CsvError) return [];
    throw error;
  }
}

/** Title lines are blanked and not dropped, so that line numbers stay those of the file. */
function allRecords(lines: string[], headerIndex: number, delimiter: string) {
  try {
    return records(lines.map((line, index) => (index < headerIndex ? '' : line)).join('\n'), delimiter);
  } catch (cause) {
    if (!(cause instanceof CsvError && cause.code === 'CSV_QUOTE_NOT_CLOSED')) throw cause;
    throw new Error(`Row ${Number(cause.records) + 1} opens a quotation mark that is never closed.`, {
      cause,
    });
  }
}

function cellsOf(record: string[], columns: (Column | undefined)[]): SheetRow['cells'] {
  const cellsIn = (column: Column) =>
    record
      .flatMap((cell, index) => (columns[index] === column && cell.trim()) || [])
      .join(JOINED_WITH[column]);
  return Object.fromEntries(columns.flatMap((column) => (column ? [[column, cellsIn(column)]] : [])));
}

export function readSheet(text: string): { rows: SheetRow[]; ignored: string[] } {
  const lines = text.split(/\r\n?|\n/);
  const { index, delimiter, headings, columns } = findHeader(lines);
  const doubled = columns.find(
    (column, at) => column && !JOINED_WITH[column] && columns.indexOf(column) < at,
  );
  if (doubled) {
    const both = headings.filter((_, at) => columns[at] === doubled).map((heading) => `"${heading.trim()}"`);
    throw new Error(`The columns ${both.join(' and ')} could each be the ${doubled}. Rename or remove one.`);
  }

  const table = allRecords(lines, index, delimiter);
  const rows = table.flatMap(({ record }, at) => {
    const isHeader = headings.every((heading, column) => heading === record[column]);
    if (isHeader || isBlankRow(record)) return [];
    // A cell can hold line breaks, so a row starts on the line after the last one ends.
    const line = (table[at - 1]?.info.lines ?? 0) + 1;
    return { line, cells: cellsOf(record, columns), overflows: !isBlankRow(record.slice(headings.length)) };
  });
  return { rows, ignored: headings.flatMap((heading, at) => (!columns[at] && heading.trim()) || []) };
}
