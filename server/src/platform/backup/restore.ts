import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Logger } from 'pino';
import { cantOpen, type DataPlace } from '../data-folder';
import { sqliteFile } from '../database/database';
import { migrate } from '../database/migrate';
import { migrationDialect } from '../database/postgres';
import { sqliteDialect } from '../database/sqlite';
import { writeDurably } from '../disk';
import { type Entry, readArchive } from './archive';
import { type Batch, FILES, FORMAT, KEPT_FILES, MANIFEST, type Manifest, ROWS, type Totals } from './format';
import { type AnyDb, fillPostgres, fillSqlite, insertBatch, tableNames } from './tables';

function readManifest(file: string, first: Entry | undefined): Manifest {
  if (first?.name !== MANIFEST) throw new Error(`${file} is not a Tree Jobs backup.`);
  const manifest: Manifest = JSON.parse(first.bytes.toString());
  if (manifest.format !== FORMAT)
    throw new Error(`A newer version of Tree Jobs made ${file}. Restore it with that version.`);
  return manifest;
}

function keptPath(name: string): string {
  const parts = name.slice(FILES.length).split(/[/\\]/);
  if (name.startsWith(FILES) && KEPT_FILES.includes(parts[0] ?? '') && !parts.includes('..'))
    return join(...parts);
  throw new Error(`The backup holds ${JSON.stringify(name)}, which no backup should.`);
}

async function load(db: AnyDb, { dataDir, databaseUrl }: DataPlace, file: string): Promise<Totals> {
  const entries = readArchive(file);
  let rows = 0;
  await migrate(db, readManifest(file, (await entries.next()).value).migration);
  await (databaseUrl ? fillPostgres : fillSqlite)(db, async (trx) => {
    for await (const { name, bytes } of entries) {
      if (name.startsWith(ROWS)) {
        const batch: Batch = JSON.parse(bytes.toString());
        await insertBatch(trx, batch, databaseUrl !== undefined);
        rows += batch.rows.length;
      } else {
        await writeDurably(dataDir, join(dataDir, keptPath(name)), bytes);
      }
    }
  });
  await migrate(db);
  return { rows, files: (await keptFilesIn(dataDir)).length };
}

/** A mount point counts as empty. */
async function keptFilesIn(folder: string): Promise<string[]> {
  const found = await readdir(folder, { recursive: true, withFileTypes: true });
  const kept = KEPT_FILES.map((name) => join(folder, name));
  return found
    .filter((entry) => !entry.isDirectory())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => kept.some((name) => path === name || path.startsWith(join(name, '/'))));
}

async function undo(db: AnyDb, { dataDir, databaseUrl }: DataPlace): Promise<void> {
  for (const path of await keptFilesIn(dataDir)) await rm(path);
  for (const table of await tableNames(db, true)) {
    const drop = db.schema.dropTable(table);
    await (databaseUrl ? drop.cascade() : drop).execute();
  }
}

/** All or nothing, and only into an empty database and folder. An older backup is brought up to date. */
export async function restore(where: DataPlace, file: string, log: Logger): Promise<Totals> {
  const { dataDir, databaseUrl } = where;
  if (!existsSync(file)) throw new Error(`There is no file at ${file}.`);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if ((await keptFilesIn(dataDir)).length > 0)
    throw new Error(`${dataDir} is in use. Point TREEJOBS_DATA at a new folder.`);

  const dialect = databaseUrl ? migrationDialect(databaseUrl, log) : sqliteDialect(sqliteFile(dataDir));
  const db: AnyDb = new Kysely({ dialect });
  try {
    if ((await tableNames(db).catch(cantOpen(where))).length > 0)
      throw new Error('The database is in use. Restore into a new one, that no server has started on.');
    return await load(db, where, file).catch((error) => undo(db, where).then(() => Promise.reject(error)));
  } finally {
    await db.destroy();
  }
}
