import { CompiledQuery, type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

export function postgresDialect(url: string, log: Logger): Dialect {
  const types = new pg.TypeOverrides();
  // Counts and instants fit a double with room to spare, and SQLite returns them as numbers.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10_000 });
  // Without a listener, an idle connection that drops would end the process.
  pool.on('error', (error) => log.warn({ err: error }, 'Lost an idle database connection'));
  return new PostgresDialect({
    pool,
    // The planner overrates a wide search, and would spend 150 ms compiling one that runs in 30.
    onCreateConnection: async (connection) => {
      await connection.executeQuery(CompiledQuery.raw('set jit = off'));
    },
  });
}
