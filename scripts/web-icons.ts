import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

/** Apple's size, and the two that the manifest names. */
const SIZES = [180, 192, 512];

/**
 * Draws the favicon's rings for a home screen. They lie inside the middle 80% that launchers never crop,
 * and the corners are filled, since each launcher cuts its own.
 */
export async function writeWebIcons(webDir: string): Promise<void> {
  const mark = await readFile(join(webDir, 'favicon.svg'));
  const manifest = JSON.parse(await readFile(join(webDir, 'manifest.webmanifest'), 'utf8'));
  await mkdir(join(webDir, 'icons'));
  for (const size of SIZES) {
    await sharp(mark)
      .resize(size)
      .flatten({ background: manifest.background_color })
      .png({ palette: true })
      .toFile(join(webDir, 'icons', `${size}.png`));
  }
}
