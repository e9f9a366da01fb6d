import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import { partOf, primaryKey, required } from './columns';
import { SIGNATURE, withSearchColumns } from './search-columns';

/** Sites and their history outlast the accounts of the people who wrote them. */
const contributor = (column: ColumnDefinitionBuilder) => column.references('users.id').onDelete('set null');

const SEARCHED = ['x', 'y', 'z', 'accepts', ...SIGNATURE];

const INDEXES = [
  ['tipSitesByPosition', 'tipSites', ['band', 'lng', 'lat', 'createdAt', 'id', ...SEARCHED]],
  ['tipSitesByDate', 'tipSites', ['createdAt', 'id', ...SEARCHED]],
  ['tipSiteEditsByEditor', 'tipSiteEdits', ['editorId', 'createdAt']],
  ['tipSiteConfirmationsByUser', 'tipSiteConfirmations', ['userId', 'createdAt']],
] as const;

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('tipSites')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('postcode', 'text', required)
    .addColumn('district', 'text', required)
    .addColumn('accepts', 'text', required)
    .addColumn('fee', 'text', required)
    .addColumn('verified', 'integer', required)
    .addColumn('addedBy', 'text', contributor)
    .addColumn('identity', 'text', (column) => column.notNull().unique())
    .addColumn('importIdentity', 'text', (column) => column.unique())
    .addColumn('createdAt', 'bigint', required)
    .$call(withSearchColumns)
    .addColumn('notes', 'text', required)
    .addColumn('importedFacts', 'text')
    .execute();

  await db.schema
    .createTable('tipSiteEdits')
    .addColumn('id', 'text', primaryKey)
    .addColumn('siteId', 'text', partOf('tipSites'))
    .addColumn('version', 'integer', required)
    .addColumn('source', 'text', required)
    .addColumn('editorId', 'text', contributor)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('changes', 'text', required)
    .addUniqueConstraint('oneEditForEachVersion', ['siteId', 'version'])
    .execute();

  await db.schema
    .createTable('tipSiteConfirmations')
    .addColumn('id', 'text', primaryKey)
    .addColumn('siteId', 'text', partOf('tipSites'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('oneConfirmationEach', ['siteId', 'userId'])
    .execute();

  for (const [name, table, columns] of INDEXES) {
    await db.schema
      .createIndex(name)
      .on(table)
      .columns([...columns])
      .execute();
  }
}
