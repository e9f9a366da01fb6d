import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { packageFile } from '../server/src/platform/package-files';
import type { BuildStep } from './build-step';

const MARK = 'app/public/favicon.svg';
const FOLDER = 'app/generated/icons';

/** Draws the phone apps' icons from the favicon. */
export const phoneIconsStep: BuildStep = {
  name: 'phone-icons',
  inputs: [MARK, 'scripts/phone-icons.ts'],
  output: `${FOLDER}/icon.png`,
  async run() {
    const mark = await readFile(packageFile(MARK), 'utf8');
    const rings = mark.replace(/<rect[^>]*>/, '');
    const drawings: Record<string, [svg: string, pixels: number]> = {
      // iOS cuts its own corners.
      icon: [mark.replace(/ rx="\d+"/, ''), 1024],
      // An Android launcher may crop all but the middle 61%.
      adaptive: [rings.replace('0 0 32 32', '-9 -9 50 50'), 1024],
      splash: [rings, 1024],
      notification: [rings.replace(/#[\dA-F]{6}/g, '#FFFFFF').replace('0 0 32 32', '3 3 26 26'), 96],
    };
    await mkdir(packageFile(FOLDER), { recursive: true });
    for (const [name, [svg, pixels]] of Object.entries(drawings)) {
      await sharp(Buffer.from(svg))
        .resize(pixels)
        .toFile(join(packageFile(FOLDER), `${name}.png`));
    }
  },
};
