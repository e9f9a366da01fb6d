import type { Kysely } from 'kysely';
import { outlives, primaryKey, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('subscriptions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('provider', 'text', required)
    .addColumn('reference', 'text', required)
    .addColumn('replaces', 'text')
    .addColumn('buyerId', 'text', outlives('users'))
    .addColumn('state', 'text', required)
    .addColumn('until', 'bigint', required)
    .addColumn('stop', 'text')
    .addColumn('changedAt', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('subscriptionsByReference', ['provider', 'reference'])
    .execute();
  await db.schema.createIndex('subscriptionsByBuyer').on('subscriptions').column('buyerId').execute();
  await db.schema.createIndex('subscriptionsByReplaced').on('subscriptions').column('replaces').execute();

  await db.schema
    .alterTable('entitlements')
    .addColumn('subscriptionId', 'text', outlives('subscriptions'))
    .execute();
  await db.schema
    .createIndex('entitlementsBySubscription')
    .unique()
    .on('entitlements')
    .column('subscriptionId')
    .execute();

  await db.schema
    .createTable('subscriptionLeases')
    .addColumn('id', 'text', primaryKey)
    .addColumn('holder', 'text', required)
    .addColumn('endsAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('stripeCustomers')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', (column) => outlives('users')(column).unique())
    .execute();

  for (const table of ['paymentNotifications', 'voidedOrders']) {
    await db.schema
      .createTable(table)
      .addColumn('id', 'text', primaryKey)
      .addColumn('createdAt', 'bigint', required)
      .execute();
  }
}
