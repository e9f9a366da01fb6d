import type { Kysely } from 'kysely';
import { partOf, primaryKey, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  // SQLite adds one column a statement.
  for (const column of ['serialNumber', 'examiner', 'examinedOn', 'refreshedOn']) {
    await db.schema.alterTable('credentials').addColumn(column, 'text').execute();
  }
  await db.schema.alterTable('credentials').addColumn('sumInsuredPence', 'bigint').execute();
  await db.schema.alterTable('jobs').addColumn('minPublicLiabilityPence', 'bigint').execute();
  await db.schema.createIndex('usersByPhoto').on('users').column('photoId').execute();

  await db.schema
    .createTable('cpdEntries')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('date', 'text', required)
    .addColumn('minutes', 'integer', required)
    .addColumn('topic', 'text', required)
    .addColumn('toolboxTalk', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('cpdEntriesByUser')
    .on('cpdEntries')
    .columns(['userId', 'date', 'id'])
    .execute();
}
