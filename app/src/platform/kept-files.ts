import { Directory, File, Paths } from 'expo-file-system';

/** Private files that the device holds for when there is no signal. */
export interface KeptFiles {
  names(): Promise<string[]>;
  /** Rejects if there is no room. */
  put(name: string, bytes: ArrayBuffer, contentType: string): Promise<void>;
  /** An address on the device, for `files.release` to let go of. */
  find(name: string): Promise<string | undefined>;
  remove(name: string): Promise<void>;
}

// Not in the cache folder, which the system empties when it likes.
const folder = () => new Directory(Paths.document, 'kept');

export const keptFiles: KeptFiles = {
  names: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
  async put(name, bytes) {
    folder().create({ idempotent: true });
    // Named only once whole, so that a full disk can't leave half a file to be shown.
    const part = new File(folder(), `${name}.part`);
    part.create({ overwrite: true });
    part.write(new Uint8Array(bytes));
    part.rename(name);
  },
  async find(name) {
    const file = new File(folder(), name);
    return file.exists ? file.uri : undefined;
  },
  remove: async (name) => new File(folder(), name).delete(),
};
