import { type SqlBool, sql } from 'kysely';
import { PHOTO_COLUMNS } from './photos';

/** Every column that keeps an upload in use. A test holds this to the database's foreign keys. */
export const MEDIA_COLUMNS = [
  ...PHOTO_COLUMNS,
  ['credentials', 'scanId'],
  ['messagePhotos', 'photoId'],
  ['siteBriefs', 'documentId'],
] as const;

/** A condition on `media`. */
export const IS_UNUSED = sql<SqlBool>`(${sql.join(
  MEDIA_COLUMNS.map(
    ([table, column]) =>
      sql`not exists (select 1 from ${sql.table(table)} where ${sql.ref(column)} = media.id)`,
  ),
  sql` and `,
)})`;
