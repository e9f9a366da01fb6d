import type { Kysely } from 'kysely';
import { partOf, required } from './columns';

const SIGNATURE = ['sig0', 'sig1', 'sig2', 'sig3', 'sig4', 'sig5', 'sig6', 'sig7'];

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('directoryEntries')
    .addColumn('id', 'text', (column) => partOf('users')(column).primaryKey())
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('band', 'integer', required)
    .addColumn('x', 'double precision', required)
    .addColumn('y', 'double precision', required)
    .addColumn('z', 'double precision', required)
    .addColumn('roleBits', 'integer', required)
    .addColumn('listedAt', 'bigint', required)
    .$call((table) => SIGNATURE.reduce((wider, name) => wider.addColumn(name, 'bigint', required), table))
    .addColumn('words', 'text', required)
    .execute();
  await db.schema
    .createIndex('directoryByPosition')
    .on('directoryEntries')
    .columns(['band', 'lng', 'id', 'x', 'y', 'z', 'roleBits', ...SIGNATURE])
    .execute();

  await db.schema
    .createIndex('credentialsByType')
    .on('credentials')
    .columns(['type', 'ownerId', 'route', 'expiresOn'])
    .execute();

  // Without the second column, SQLite looks for a person's own plan among every plan that has no business.
  await db.schema.dropIndex('entitlementsByUser').execute();
  await db.schema
    .createIndex('entitlementsByUser')
    .on('entitlements')
    .columns(['userId', 'businessId', 'expiresAt', 'source'])
    .execute();
}
