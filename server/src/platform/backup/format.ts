import { plural } from '@treejobs/domain/text/plural';
import type { Entry } from './archive';

/** The first entry. Rows are as the database held them after `migration`. */
export const MANIFEST = 'backup.json';
export const FORMAT = 1;
export interface Manifest {
  format: number;
  migration: string;
}

/** Each entry under this holds a batch of one table's rows. */
export const ROWS = 'rows/';
export interface Batch {
  table: string;
  columns: string[];
  rows: unknown[][];
}

/** Each entry under this is a file of the data folder. */
export const FILES = 'files/';
/** All that the data folder holds, besides SQLite and local mode's mail. */
export const KEPT_FILES = ['media', 'pages', 'postcodes', 'postcode-additions.csv', 'signing-key'];

export interface Totals {
  rows: number;
  files: number;
}

export const describe = ({ rows, files }: Totals) => `${plural(rows, 'row')} and ${plural(files, 'file')}`;

export const jsonEntry = (name: string, value: Manifest): Entry => ({
  name,
  bytes: Buffer.from(JSON.stringify(value)),
});

/** A `Batch`, around rows that are JSON already. */
export function batchEntry(name: string, table: string, columns: string[], rows: Buffer): Entry {
  const start = `{"table":${JSON.stringify(table)},"columns":${JSON.stringify(columns)},"rows":`;
  return { name, bytes: Buffer.concat([Buffer.from(start), rows, Buffer.from('}')]) };
}
