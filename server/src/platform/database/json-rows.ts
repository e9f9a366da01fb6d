import { sql } from 'kysely';

/**
 * Passes any number of rows to a query as one value, so that the statement is built, prepared and planned once.
 * Both databases have `jsonb_each`, but PostgreSQL's takes only an object, so the rows are keyed by their place.
 */
export function jsonRows<Row>(types: Record<keyof Row & string, 'text' | 'integer' | 'bigint'>) {
  const names = Object.keys(types) as (keyof Row & string)[];
  const columns = names.map(
    (name, at) => sql`cast(value ->> ${sql.lit(at)} as ${sql.raw(types[name])}) as ${sql.id(name)}`,
  );
  return {
    toJson: (rows: Row[]) => JSON.stringify({ ...rows.map((row) => names.map((name) => row[name])) }),
    /** A subquery for the rows in what `toJson` gave. */
    from: (json: string) =>
      sql<Row & { place: number }>`(
        select cast(key as integer) as place, ${sql.join(columns)} from jsonb_each(${json}))`,
  };
}
