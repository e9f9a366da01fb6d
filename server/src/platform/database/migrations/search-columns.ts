import type { CreateTableBuilder } from 'kysely';
import { required } from './columns';

export const SIGNATURE = ['sig0', 'sig1', 'sig2', 'sig3', 'sig4', 'sig5', 'sig6', 'sig7'];

/** What a search by distance and text reads: a position, the words and their signature. */
export function withSearchColumns(table: CreateTableBuilder<string, string>) {
  const placed = ['lat', 'lng', 'x', 'y', 'z'].reduce(
    (wider, name) => wider.addColumn(name, 'double precision', required),
    table.addColumn('band', 'integer', required),
  );
  return SIGNATURE.reduce((wider, name) => wider.addColumn(name, 'bigint', required), placed).addColumn(
    'words',
    'text',
    required,
  );
}
