import { fileTypeFromBuffer } from 'file-type';
import { readCsv } from './csv';
import { type Sheet, type SheetRules, UnreadableSheet } from './sheet';
import { readWorkbook } from './workbook';

async function readByContent(file: Buffer, rules: SheetRules): Promise<Sheet[]> {
  if (file.toString('latin1', 0, 4) === 'PK\x03\x04') return readWorkbook(file, rules);
  const mime = (await fileTypeFromBuffer(file.subarray(0, 64)).catch(() => undefined))?.mime;
  if (mime === 'application/x-cfb') {
    throw new UnreadableSheet(
      'That is an old Excel file (.xls), or has a password. Open it and save it as an Excel workbook (.xlsx) with no password.',
    );
  }
  if (mime && /^(application\/(pdf|xml)|image\/(jpeg|png|heic|webp))$/.test(mime)) {
    throw new UnreadableSheet("That isn't a spreadsheet. Choose a CSV file or an Excel workbook (.xlsx).");
  }
  return [{ name: '', rows: await readCsv(file, rules) }];
}

/** Every cell of a CSV file or an Excel workbook, as text. A date cell reads as 2027-07-31. */
export async function readSheets(file: Buffer, rules: SheetRules): Promise<Sheet[]> {
  const sheets = await readByContent(file, rules);
  for (const { cells, line } of sheets.flatMap(({ rows }) => rows)) {
    cells.length = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
    if (cells.length <= rules.maxColumns) continue;
    throw new UnreadableSheet(
      `Row ${line} has more than ${rules.maxColumns} columns. Delete those that you don't need.`,
    );
  }
  return sheets;
}
