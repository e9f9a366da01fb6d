/** Broken and enormous uploads. */
import { readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import { PDFDocument } from '@cantoo/pdf-lib';
import { MAX_UPLOAD_BYTES } from '@treejobs/domain/media/limits';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import writeExcelFile from 'write-excel-file/node';
import { draw } from './values';

export type Files = Record<string, Uint8Array>;

const plain = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'green' }, limitInputPixels: false });

/** Each file whole, cut short in three places, and with bytes changed in five ways. */
function damaged(files: Files): Files {
  const entries = Object.entries(files).flatMap(([name, whole]) => {
    const place = fc.nat(whole.length - 1);
    const cut = draw(place, 3).map((end) => [`${name} cut at ${end}`, whole.subarray(0, end)]);
    const changed = draw(fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1 }), 5).map((changes) => {
      const bytes = Uint8Array.from(whole);
      for (const [at, byte] of changes) bytes[at] = byte;
      return [`${name} changed at ${changes.join(' ')}`, bytes];
    });
    return [[name, whole], ...cut, ...changed];
  });
  return Object.fromEntries(entries);
}

function claiming(png: Buffer, width: number, height: number): Buffer {
  const bytes = Buffer.from(png);
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

const ANY_KIND = {
  nothing: new Uint8Array(),
  'a byte over the limit': new Uint8Array(MAX_UPLOAD_BYTES + 1),
  'zeros up to the limit': new Uint8Array(MAX_UPLOAD_BYTES),
  svg: strToU8('<svg xmlns="http://www.w3.org/2000/svg" width="99999" height="99999"/>'),
};

export async function badPictures(): Promise<Files> {
  const png = await plain(60, 40).png().toBuffer();
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setAuthor('A. Climber');
  pdf.addPage().drawText('CS38');
  return {
    ...ANY_KIND,
    ...damaged({
      png,
      jpeg: await plain(60, 40).jpeg().toBuffer(),
      webp: await plain(60, 40).webp().toBuffer(),
      avif: await plain(60, 40).avif().toBuffer(),
      heic: await readFile(
        new URL('../../server/src/features/media/fixtures/sideways.heic', import.meta.url),
      ),
      pdf: await pdf.save(),
    }),
    'a pdf nested 100,000 deep': strToU8(`%PDF-1.4\n1 0 obj${'['.repeat(100_000)}`),
    'a png that claims 4 gigapixels': claiming(png, 65_535, 65_535),
    'a png that claims one row of 60 megapixels': claiming(png, 60_000_000, 1),
    'a png 1 pixel high': await plain(100_000, 1).png().toBuffer(),
    'a png of 81 megapixels': await plain(9000, 9000).png().toBuffer(),
    // These two can't be decoded a few rows at a time.
    'an interlaced png of 69 megapixels': await plain(8300, 8300).png({ progressive: true }).toBuffer(),
    'a progressive jpeg of 69 megapixels': await plain(8300, 8300).jpeg({ progressive: true }).toBuffer(),
  };
}

export async function badSheets(): Promise<Files> {
  const workbook = await writeExcelFile([['Ticket'], ['CS38']]).toBuffer();
  const withRows = (rows: string) =>
    zipSync(
      {
        ...unzipSync(workbook),
        'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`),
      },
      { level: 1 },
    );
  const cell = (place: string, value: string, kind = 'n') =>
    `<row r="${place.replace(/\D/g, '')}"><c r="${place}" t="${kind}"><v>${value}</v></c></row>`;
  return {
    ...ANY_KIND,
    ...damaged({ workbook, csv: strToU8('Ticket,Expires\n"CS38",31/07/2027\n') }),
    'a csv of a million columns': strToU8(','.repeat(1_000_000)),
    'a csv of a million rows': strToU8('a\n'.repeat(1_000_000)),
    'a csv with an open quote': strToU8(`"${'a'.repeat(1_000_000)}`),
    'a csv with NULs and half a character': Buffer.from('\ufeffTicket\n\0\ud800', 'utf16le'),
    'a workbook that unpacks to 200 MB': withRows(' '.repeat(200_000_000)),
    'a workbook nested 100,000 deep': withRows('<row>'.repeat(100_000)),
    'a workbook with one cell in the far corner': withRows(cell('XFD1048576', '1')),
    'a workbook with an endless number': withRows(cell('A1', '1e999')),
    'a workbook with an absurd date': withRows(cell('A1', '+275761-01-01', 'd')),
    'a workbook with a missing text': withRows(cell('A1', '99999', 's')),
    'a zip that is no workbook': zipSync({ '../a': strToU8('a') }),
  };
}
