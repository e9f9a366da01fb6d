import type { Kysely } from 'kysely';
import { partOf, primaryKey, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('notifications')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('topic', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('href', 'text', required)
    .addColumn('key', 'text')
    .addColumn('isEmailHeld', 'integer', required)
    .addColumn('readAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('notificationsOncePerKey', ['userId', 'key'])
    .execute();
  const index = (name: string, columns: string[]) =>
    db.schema.createIndex(name).on('notifications').columns(columns).execute();
  await index('notificationsByUser', ['userId', 'createdAt', 'id']);
  await index('notificationsUnread', ['userId', 'readAt']);
  await index('notificationsByAge', ['createdAt']);

  await db.schema
    .createTable('notificationChoices')
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('topic', 'text', required)
    .addColumn('push', 'integer', required)
    .addColumn('email', 'integer', required)
    .addPrimaryKeyConstraint('notificationChoicesKey', ['userId', 'topic'])
    .execute();

  await db.schema
    .createTable('pushDevices')
    .addColumn('id', 'text', primaryKey)
    .addColumn('sessionId', 'text', (column) => partOf('sessions')(column).unique())
    .addColumn('address', 'text', (column) => column.notNull().unique())
    .addColumn('p256dh', 'text')
    .addColumn('auth', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('reminders')
    .addColumn('id', 'text', primaryKey)
    .addColumn('credentialId', 'text', partOf('credentials'))
    .addColumn('field', 'text', required)
    .addColumn('dueOn', 'text', required)
    .addColumn('daysBefore', 'integer', required)
    .addUniqueConstraint('remindersOnce', ['credentialId', 'field', 'dueOn', 'daysBefore'])
    .execute();

  await db.schema.createTable('dailyRuns').addColumn('day', 'text', primaryKey).execute();
  await db.schema.createIndex('credentialsByExpiry').on('credentials').column('expiresOn').execute();
  await db.schema.createIndex('credentialsByLolerDate').on('credentials').column('lolerDueOn').execute();
}
