/** The database could not be reached, or went away mid-query. A commit that ends so may have gone through. */
export class DatabaseUnavailable extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    super(cause.message || cause.code, { cause });
  }
}

/** Another writer was in the way: SQLite's lock, or a deadlock that PostgreSQL broke. */
export const isContention = ({ code = '' }: { code?: string }) => /^(SQLITE_BUSY|40001$|40P01$)/.test(code);

/** A unique constraint refused the write: SQLite's code for that, then PostgreSQL's. */
export const isDuplicate = ({ code }: { code?: string }) =>
  code === 'SQLITE_CONSTRAINT_UNIQUE' || code === '23505';
