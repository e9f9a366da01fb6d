import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  type TransactionSettings,
} from 'kysely';

const MAX_CACHED_STATEMENTS = 500;

/** SQLite can roll back schema changes, so a migration that is cut short need leave nothing behind. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** A transaction that reads first can't wait for another process's write, so each takes the lock at once. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

class TransactionalDialect extends SqliteDialect {
  constructor(private readonly database: SqliteDatabase) {
    super({ database });
  }
  override createAdapter() {
    return new TransactionalAdapter();
  }
  override createDriver() {
    return new LockingDriver({ database: this.database });
  }
}

/** Kysely prepares every query afresh, which costs about a sixth of a request. */
function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => sqlite.close(),
    // A full disk ends a transaction by itself, and a rollback after that would hide the cause.
    get inTransaction() {
      return sqlite.inTransaction;
    },
    prepare(sql) {
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      const statement = statements.get(sql) ?? sqlite.prepare(sql);
      statements.set(sql, statement);
      return statement;
    },
  };
}

export function sqliteDialect(file: string): Dialect {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // With the default, a power cut can lose a write that was already acknowledged.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Otherwise a deleted row stays readable in the file until its space is next used.
  sqlite.pragma('secure_delete = ON');
  return new TransactionalDialect(withStatementCache(sqlite));
}
