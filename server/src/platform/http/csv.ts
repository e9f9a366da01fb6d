import { stringify } from 'csv-stringify/sync';
import { attachment } from './download';
import type { Download } from './handlers';

/** Excel needs the byte order mark to read UTF-8, and would run a cell that starts like a formula. */
export function csvDownload(fileName: string, rows: (string | number | null)[][]): Download {
  const text = stringify(rows, {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
  return attachment(fileName, 'text/csv; charset=utf-8', Buffer.from(text));
}
