import type { Kysely } from 'kysely';
import { partOf, primaryKey, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('packs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('businessId', 'text', (column) => column.references('businesses.id').onDelete('cascade'))
    .addColumn('name', 'text', required)
    .addColumn('expiresOn', 'text', required)
    .addColumn('revokedAt', 'bigint')
    .addColumn('lastOpenedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('packsByUser').on('packs').columns(['userId', 'createdAt']).execute();
  await db.schema.createIndex('packsByBusiness').on('packs').columns(['businessId', 'createdAt']).execute();

  await db.schema
    .createTable('packItems')
    .addColumn('packId', 'text', partOf('packs'))
    .addColumn('credentialId', 'text', partOf('credentials'))
    .addPrimaryKeyConstraint('packItemsKey', ['packId', 'credentialId'])
    .execute();
  await db.schema.createIndex('packItemsByCredential').on('packItems').column('credentialId').execute();
}
