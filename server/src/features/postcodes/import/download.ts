import { createReadStream, existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join, relative, resolve, sep } from 'node:path';
import type { Readable } from 'node:stream';
import { openPromise } from 'yauzl';

export interface SourceFile {
  /** The path within the download, with forward slashes. */
  name: string;
  size: number;
  open(): Promise<Readable>;
}

/** A publisher's download, whether it is still zipped, unpacked, or just one of its CSV files. */
export interface Download {
  data: SourceFile[];
  documents: SourceFile[];
  close(): void;
}

const DOCUMENT_FOLDERS = ['Doc', 'Documents', 'User Guide'];

const isDocument = ({ name }: SourceFile) => name.split('/').some((part) => DOCUMENT_FOLDERS.includes(part));
const isHidden = ({ name }: SourceFile) => /(^|\/)\.[^/]*$/.test(name);
const isPerAreaCopy = ({ name }: SourceFile) => name.includes('multi_csv/');

function sortOut(files: SourceFile[]): Omit<Download, 'close'> {
  const visible = files.filter((file) => !isHidden(file)).sort((a, b) => a.name.localeCompare(b.name));
  const tables = visible.filter((file) => /\.csv(\.gz)?$/i.test(file.name) && !isDocument(file));
  // ONS ships every row twice: in one big file, and again split by area.
  const whole = tables.filter((file) => !isPerAreaCopy(file));
  return { data: whole.length > 0 ? whole : tables, documents: visible.filter(isDocument) };
}

async function onDisk(path: string, name: string): Promise<SourceFile> {
  return { name, size: (await stat(path)).size, open: async () => createReadStream(path) };
}

async function listFolder(folder: string): Promise<SourceFile[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const paths = entries
    .filter((entry) => !entry.isDirectory())
    .map((entry) => join(entry.parentPath, entry.name));
  return Promise.all(paths.map((path) => onDisk(path, relative(folder, path).replaceAll(sep, '/'))));
}

/** For a path inside an unpacked download's Data folder, the documents that came with it. */
async function documentsBeside(path: string): Promise<SourceFile[]> {
  const parts = resolve(path).split(sep);
  if (!parts.includes('Data')) return [];
  const root = parts.slice(0, parts.lastIndexOf('Data')).join(sep);
  const folders = DOCUMENT_FOLDERS.map((name) => root + sep + name).filter(existsSync);
  return (await Promise.all(folders.map(listFolder))).flat();
}

async function openZip(path: string): Promise<Download> {
  const zip = await openPromise(path, { autoClose: false }).catch((cause: unknown) => {
    throw new Error(`${path} is not a complete zip file. Download it again.`, { cause });
  });
  const files: SourceFile[] = [];
  for await (const entry of zip.eachEntry()) {
    files.push({
      name: entry.fileName,
      size: entry.uncompressedSize,
      open: () => zip.openReadStreamPromise(entry),
    });
  }
  return { ...sortOut(files), close: () => zip.close() };
}

export async function openDownload(path: string): Promise<Download> {
  if (!existsSync(path)) throw new Error(`There is no file or folder at ${path}.`);
  const isFolder = (await stat(path)).isDirectory();
  if (!isFolder && /\.zip$/i.test(path)) return openZip(path);

  const { data, documents } = isFolder
    ? sortOut(await listFolder(path))
    : { data: [await onDisk(path, basename(path))], documents: [] };
  return { data, documents: documents.length > 0 ? documents : await documentsBeside(path), close() {} };
}
