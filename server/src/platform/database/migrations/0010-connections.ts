import type { Kysely } from 'kysely';
import { partOf, primaryKey, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('connections')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', partOf('users'))
    .addColumn('contactId', 'text', partOf('users'))
    .addColumn('nickname', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('oneConnectionEach', ['contactId', 'ownerId'])
    .execute();
  await db.schema
    .createIndex('connectionsByOwner')
    .on('connections')
    .columns(['ownerId', 'createdAt', 'id'])
    .execute();

  await db.schema
    .createTable('connectionRequests')
    .addColumn('id', 'text', primaryKey)
    .addColumn('fromId', 'text', partOf('users'))
    .addColumn('toId', 'text', partOf('users'))
    .addColumn('isDeclined', 'integer', required)
    .addColumn('isWithdrawn', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('oneConnectionRequestEach', ['fromId', 'toId'])
    .execute();
  await db.schema
    .createIndex('connectionRequestsByRecipient')
    .on('connectionRequests')
    .columns(['toId', 'createdAt', 'id'])
    .execute();

  await db.schema
    .createTable('connectionInvites')
    .addColumn('codeHash', 'text', primaryKey)
    .addColumn('inviterId', 'text', partOf('users'))
    // It goes with whoever used it, since emptying the column would make the code work again.
    .addColumn('usedById', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('connectionInvitesByInviter')
    .on('connectionInvites')
    .columns(['inviterId', 'createdAt'])
    .execute();
}
