import type { Db } from '../../platform/database/database';
import type { Download } from '../../platform/http/handlers';
import { latestFirst, toEntry } from './entries';

/** Without it Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet runs a cell that starts with one of these, quoted or not, unless an apostrophe comes first. */
const FORMULA = /^[=+\-@＝＋－＠]/;

const toCell = (text: string) => `"${text.replace(FORMULA, "'$&").replaceAll('"', '""')}"`;

export async function exportLog(db: Db, userId: string): Promise<Download> {
  const entries = (await latestFirst(db, userId).execute()).map(toEntry);
  const lines = entries.map(({ date, hours, topic, toolboxTalk }) =>
    [date, hours, toCell(topic), toolboxTalk ? 'Yes' : 'No'].join(),
  );
  return {
    contentType: 'text/csv; charset=utf-8',
    headers: { 'content-disposition': 'attachment; filename="cpd-log.csv"' },
    body: Buffer.from(BYTE_ORDER_MARK + ['Date,Hours,Topic,Toolbox talk', ...lines, ''].join('\r\n')),
  };
}
