import type { Kysely } from 'kysely';
import { primaryKey, refersTo, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('media')
    .addColumn('id', 'text', primaryKey)
    .addColumn('uploaderId', 'text', refersTo('users'))
    .addColumn('purpose', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('mediaByUploader').on('media').column('uploaderId').execute();

  await db.schema
    .createTable('credentials')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', required)
    .addColumn('ownerKind', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('writtenAs', 'text')
    .addColumn('reference', 'text', required)
    .addColumn('issuer', 'text')
    .addColumn('route', 'text', required)
    .addColumn('issuedOn', 'text')
    .addColumn('expiresOn', 'text')
    .addColumn('lolerDueOn', 'text')
    .addColumn('scanId', 'text', (column) => column.references('media.id'))
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('credentialsByOwner')
    .on('credentials')
    .columns(['ownerId', 'createdAt', 'id'])
    .execute();
  await db.schema.createIndex('credentialsByScan').on('credentials').column('scanId').execute();
}
