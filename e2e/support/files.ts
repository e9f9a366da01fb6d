import sharp from 'sharp';

export async function photoFile(name = 'photo.jpg') {
  const picture = sharp({ create: { width: 900, height: 600, channels: 3, background: '#6a8f4e' } });
  return { name, mimeType: 'image/jpeg', buffer: await picture.jpeg().toBuffer() };
}

export const PDF_FILE = {
  name: 'policy.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n'),
};
