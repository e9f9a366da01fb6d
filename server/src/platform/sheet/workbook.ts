import { finished } from 'node:stream/promises';
import type readExcelFile from 'read-excel-file/universal';
import { fromBufferPromise } from 'yauzl';
import { inChild } from '../in-child';
import { MEGABYTE, type Sheet, type SheetRules, tooManyRows, UnreadableSheet } from './sheet';

const MOST_PARTS = 2000;
const SAVE_AS = 'Save it as an Excel workbook (.xlsx) or "CSV UTF-8".';

/** The sizes that a zip declares are added up first. Unpacking then fails at the first byte beyond them. */
async function requireModest(file: Buffer, megabytes: number): Promise<void> {
  const tooLarge = new UnreadableSheet(
    `That workbook holds more than ${megabytes} MB of cells. Copy the rows that you need into a new one.`,
  );
  const zip = await fromBufferPromise(file);
  if (zip.entryCount > MOST_PARTS) throw tooLarge;
  let [bytes, isExcel] = [0, false];
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels)$/i.test(entry.fileName)) continue;
    isExcel ||= entry.fileName.startsWith('xl/');
    bytes += entry.uncompressedSize;
    if (bytes > megabytes * MEGABYTE) throw tooLarge;
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
  if (!isExcel) throw new UnreadableSheet(`That isn't an Excel workbook. ${SAVE_AS}`);
}

async function readCells(
  read: typeof readExcelFile,
  { file, maxRows }: { file: Uint8Array; maxRows: number },
): Promise<Sheet[] | 'tooManyRows'> {
  const sheets = await read(new Uint8Array(file).buffer);
  if (sheets.reduce((sum, { data }) => sum + data.length, 0) > maxRows) return 'tooManyRows';
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row, index) => ({
      line: index + 1,
      cells: row
        .slice(0, row.findLastIndex((cell) => cell !== null) + 1)
        .map((cell) => (cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '') : String(cell ?? ''))),
    })),
  }));
}

export async function readWorkbook(file: Buffer, rules: SheetRules): Promise<Sheet[]> {
  const { maxRows, maxMegabytes } = rules;
  try {
    await requireModest(file, maxMegabytes.workbook);
    const sheets = await inChild('read-excel-file/universal', { file, maxRows }, readCells);
    if (sheets === 'tooManyRows') throw tooManyRows(rules);
    return sheets;
  } catch (cause) {
    if (cause instanceof UnreadableSheet) throw cause;
    throw new UnreadableSheet(`That workbook is damaged, or too large to read. ${SAVE_AS}`, { cause });
  }
}
