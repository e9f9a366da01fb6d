import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Kysely,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { createWalSync } from './wal-sync';

const MAX_CACHED_STATEMENTS = 500;
const MAX_MAPPED_BYTES = 2 ** 31;
const CACHE_KIB = 128 * 1024;

/** SQLite can roll back schema changes, so a migration that is cut short need leave nothing behind. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export const isSqlite = <Tables>(db: Kysely<Tables>) => db.getExecutor().adapter instanceof SqliteAdapter;

interface Database extends SqliteDatabase {
  /** Whether a statement that can write has run since this was last asked. */
  hasWritten(): boolean;
  /** Undefined for a database in memory. */
  walFile: string | undefined;
}

class Driver extends SqliteDriver {
  private readonly wal;
  constructor(private readonly database: Database) {
    super({ database });
    this.wal = database.walFile ? createWalSync(database.walFile) : undefined;
  }

  /** A transaction that reads first can't wait for another process's write, so each takes the lock at once. */
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }

  /** Kysely answers a query or a transaction only after this, so nobody is told of a write that is not on disk. */
  override releaseConnection() {
    const synced = this.database.hasWritten() ? this.wal?.sync() : undefined;
    const released = super.releaseConnection();
    return synced ?? released;
  }

  override async destroy() {
    await this.wal?.close();
    await super.destroy();
  }
}

class TransactionalDialect extends SqliteDialect {
  constructor(private readonly database: Database) {
    super({ database });
  }
  override createAdapter() {
    return new TransactionalAdapter();
  }
  override createDriver() {
    return new Driver(this.database);
  }
}

/** Rows are built here from arrays, in half the time that the driver takes to build them. */
function toReader(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  let names: string[] = [];
  let blank: Record<string, unknown> = {};
  function toRow(values: unknown[]) {
    // At the first row, and if a migration has widened the table since.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let column = 0; column < names.length; column++) row[names[column] as string] = values[column];
    return row;
  }
  statement.raw();
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

function prepare(sqlite: Sqlite.Database, sql: string) {
  // SQLite plans a statement afresh on every run if its limit is a bare parameter.
  const statement = sqlite.prepare<unknown[], unknown[]>(sql.replaceAll('limit ?', 'limit 0 + ?'));
  return { runner: statement.reader ? toReader(statement) : statement, canWrite: !statement.readonly };
}

/** Kysely prepares every query afresh, which costs about a sixth of a request. */
function withStatementCache(sqlite: Sqlite.Database): Database {
  const statements = new Map<string, ReturnType<typeof prepare>>();
  // SQLite keeps the log beside the file that a link leads to.
  const [{ file }] = sqlite.pragma('database_list') as [{ file: string }];
  let hasWritten = false;
  return {
    walFile: file ? `${file}-wal` : undefined,
    close: () => sqlite.close(),
    // A full disk ends a transaction by itself, and a rollback after that would hide the cause.
    get inTransaction() {
      return sqlite.inTransaction;
    },
    hasWritten() {
      const answer = hasWritten;
      hasWritten = false;
      return answer;
    },
    prepare(sql) {
      let statement = statements.get(sql);
      if (!statement) {
        if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
        statement = prepare(sqlite, sql);
        statements.set(sql, statement);
      }
      hasWritten ||= statement.canWrite;
      return statement.runner;
    },
  };
}

export function sqliteDialect(file: string): Dialect {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // FULL would sync each commit on this thread. `Driver` does it on another.
  sqlite.pragma('synchronous = NORMAL');
  // The log is made by the first read, and stays until the last connection closes.
  sqlite.pragma('schema_version');
  sqlite.pragma('foreign_keys = ON');
  // Otherwise a deleted row stays readable in the file until its space is next used.
  sqlite.pragma('secure_delete = ON');
  // Otherwise a statement that changes several rows in a transaction keeps its journal in a file.
  sqlite.pragma('temp_store = MEMORY');
  // Reads come straight from the system's file cache, with no call or copy for each page.
  sqlite.pragma(`mmap_size = ${MAX_MAPPED_BYTES}`);
  // This fills only from the part of a file that is past what SQLite will map.
  sqlite.pragma(`cache_size = -${CACHE_KIB}`);
  return new TransactionalDialect(withStatementCache(sqlite));
}
