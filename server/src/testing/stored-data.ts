import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import type { AnyDb } from '../platform/backup/tables';

/** Every row of every table, in an order that both databases agree on. */
export async function everyRow(db: object) {
  const anyDb = db as AnyDb;
  const tables: Record<string, Record<string, unknown>[]> = {};
  const sortKey = (row: object) => JSON.stringify(row, Object.keys(row).sort());
  for (const { name } of await anyDb.introspection.getTables()) {
    const rows = await anyDb.selectFrom(name).selectAll().execute();
    const keyed = rows.map((row) => ({ row, key: sortKey(row) }));
    tables[name] = keyed.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ row }) => row);
  }
  return tables;
}

/** Every upload's bytes, by its path in the data folder. */
export async function everyUpload(dataDir: string) {
  const uploads: Record<string, string> = {};
  for (const entry of await readdir(join(dataDir, 'media'), { recursive: true, withFileTypes: true })) {
    const file = join(entry.parentPath, entry.name);
    if (entry.isFile()) uploads[relative(dataDir, file)] = await readFile(file, 'base64');
  }
  return uploads;
}
