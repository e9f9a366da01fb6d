import { createReadStream, createWriteStream } from 'node:fs';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';

/** Room for a whole batch of rows, so that gzip's thread packs one while the database reads the next. */
const CHUNK_BYTES = 4 * 1024 * 1024;

export interface Entry {
  name: string;
  bytes: Buffer;
}

/** Writes a private .tar.gz, taking one entry at a time so that memory stays flat. */
export async function writeArchive(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  const tar = pack();
  async function fill() {
    for await (const { name, bytes } of entries) {
      await new Promise<void>((done, fail) =>
        tar.entry({ name, mode: 0o600 }, bytes, (error) => (error ? fail(error) : done())),
      );
    }
    tar.finalize();
  }
  const filling = fill().catch((error) => tar.destroy(error));
  // Most of the bytes are photos, which no level would shrink.
  const gzip = createGzip({ level: 1, chunkSize: CHUNK_BYTES });
  const ahead = new PassThrough({ highWaterMark: CHUNK_BYTES });
  await pipeline(tar, ahead, gzip, createWriteStream(file, { mode: 0o600, flush: true })).finally(
    () => filling,
  );
}

/** Ends only once gzip's checksum has vouched for every entry. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const tar = extract();
  const reading = pipeline(createReadStream(file), createGunzip({ chunkSize: 1 << 18 }), tar);
  // Its failure also ends the loop, which reports it.
  reading.catch(() => undefined);
  try {
    for await (const entry of tar) yield { name: entry.header.name, bytes: await buffer(entry) };
    await reading;
  } catch (cause) {
    throw new Error(`${file} is damaged, or is not a backup: ${(cause as Error).message}`, { cause });
  }
}
