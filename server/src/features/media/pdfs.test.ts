import { buffer } from 'node:stream/consumers';
import { PDFDocument, PDFName, PDFRawStream, PDFString } from '@cantoo/pdf-lib';
import PdfKit from 'pdfkit';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { addSubscriber } from '../../testing/members';
import { serverForFile } from '../../testing/test-server';
import { download, picture, upload } from '../../testing/uploads';

const server = serverForFile();

async function asKept(file: Uint8Array) {
  const climber = await addSubscriber(server);
  const { url } = await upload(climber, 'scan', Buffer.from(file));
  return (await download(server, url, climber)).bytes;
}

function certificate(options = {}) {
  const pdf = new PdfKit({ info: { Author: 'SECRET author' }, pdfVersion: '1.7', ...options }).text(
    'Certificate',
  );
  pdf.end();
  return buffer(pdf);
}

test("a PDF keeps its look and its fields, and loses its own metadata, its comments' and its photos'", async () => {
  const source = await PDFDocument.load(await certificate());
  const { context } = source;
  const page = source.getPage(0);
  const photo = await picture()
    .withExif({ IFD0: { ImageDescription: 'SECRET yard' } })
    .jpeg()
    .toBuffer();
  page.drawImage(await source.embedJpg(new Uint8Array(photo)));
  page.node.addAnnot(
    context.register(
      context.obj({ Subtype: 'Text', Rect: [0, 0, 9, 9], T: PDFString.of('SECRET reviewer') }),
    ),
  );
  source.getForm().createTextField('Holder').addToPage(page);
  context.register(context.obj({ Author: PDFString.of('SECRET earlier author') }));

  const kept = await asKept(await source.save());
  const pdf = await PDFDocument.load(kept, { updateMetadata: false });
  const objects = pdf.context.enumerateIndirectObjects().map(([, object]) => object);
  expect(objects.join() + kept.toString('latin1')).not.toContain('SECRET');
  expect(pdf.getAuthor()).toBeUndefined();
  expect(pdf.getForm().getTextField('Holder')).toBeDefined();
  expect((await extractText(new Uint8Array(kept))).text).toEqual(['Certificate']);
  const jpeg = objects.find(
    (one) => one instanceof PDFRawStream && one.dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode'),
  );
  expect(await sharp(jpeg.contents).raw().toBuffer()).toEqual(await sharp(photo).raw().toBuffer());
});

test('a signed or encrypted PDF is kept byte for byte', async () => {
  const source = await PDFDocument.load(await certificate());
  source.catalog.set(
    PDFName.of('Perms'),
    source.context.obj({ DocMDP: { Type: 'Sig', ByteRange: [0, 1, 2, 3] } }),
  );
  for (const file of [await source.save(), await certificate({ ownerPassword: 'oak' })]) {
    expect((await asKept(file)).equals(file)).toBe(true);
  }
});
