import { sql } from 'kysely';
import type { Db, Row, Tables } from '../../platform/database/database';
import type { RelationCheck } from './gate';

/** The commonest relation: this column of the record holds the caller's id. */
export function ownedBy<Table extends keyof Tables>(
  db: Db,
  table: Table,
  column: keyof Row<Table> & string,
): RelationCheck {
  return async (caller, id) => {
    const { rows } =
      await sql`select 1 from ${sql.table(table)} where id = ${id} and ${sql.ref(column)} = ${caller.id}`.execute(
        db,
      );
    return rows.length > 0;
  };
}
