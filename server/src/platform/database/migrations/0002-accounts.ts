import type { Kysely } from 'kysely';
import { partOf, primaryKey, refersTo, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('accountType', 'text')
    .addColumn('displayName', 'text')
    .addColumn('tradeRoles', 'text', required)
    .addColumn('postcode', 'text')
    .addColumn('district', 'text')
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('photoId', 'text')
    .addColumn('termsAcceptedAt', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('lastSeenAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await db.schema
    .createTable('challenges')
    .addColumn('id', 'text', primaryKey)
    .addColumn('purpose', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('passwordHash', 'text')
    .addColumn('codeHash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('sends', 'integer', required)
    .addColumn('sentAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('challengesByEmail').on('challenges').column('email').execute();

  await db.schema
    .createTable('throttles')
    .addColumn('id', 'text', primaryKey)
    .addColumn('count', 'integer', required)
    .addColumn('endsAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('businesses')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('ownerId', 'text', refersTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('teamMembers')
    .addColumn('userId', 'text', (column) => partOf('users')(column).primaryKey())
    .addColumn('businessId', 'text', partOf('businesses'))
    .addColumn('postJobs', 'integer', required)
    .addColumn('manageApplicants', 'integer', required)
    .addColumn('message', 'integer', required)
    .addColumn('editCredentials', 'integer', required)
    .addColumn('joinedAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('teamMembersByBusiness').on('teamMembers').column('businessId').execute();

  await db.schema
    .createTable('entitlements')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('businessId', 'text', (column) => column.references('businesses.id').onDelete('cascade'))
    .addColumn('tier', 'text', required)
    .addColumn('period', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('entitlementsByUser').on('entitlements').column('userId').execute();
  await db.schema
    .createIndex('entitlementsByBusiness')
    .on('entitlements')
    .columns(['businessId', 'expiresAt', 'source'])
    .execute();
}
