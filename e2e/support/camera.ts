import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];
const FILM = join(tmpdir(), `treejobs-camera-${process.pid}.y4m`);

/** A Chromium whose camera plays a file. */
export const WITH_CAMERA = {
  executablePath: process.env.CHROMIUM_PATH,
  args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${FILM}`],
};

/** Puts a picture in front of the camera, a little askew, from the next time that it is opened. */
export async function holdUp(picture: Buffer) {
  const askew = await sharp(picture).rotate(8, { background: 'grey' }).toBuffer();
  const brightness = await sharp(askew)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'grey' })
    .greyscale()
    .extractChannel(0)
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(FILM, Buffer.concat([Buffer.from(header), brightness, noColour]));
}

export const clearCamera = () => rm(FILM, { force: true });
