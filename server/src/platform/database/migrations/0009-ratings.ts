import { type Kysely, sql } from 'kysely';
import { partOf, primaryKey, refersTo, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('ratings')
    .addColumn('id', 'text', primaryKey)
    .addColumn('applicationId', 'text', partOf('applications'))
    .addColumn('side', 'text', required)
    .addColumn('raterId', 'text', refersTo('users'))
    .addColumn('rateeId', 'text', required)
    .addColumn('stars', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('comment', 'text')
    .addUniqueConstraint('oneRatingEachSide', ['applicationId', 'side'])
    .execute();
  await db.schema
    .createIndex('ratingsByRatee')
    .on('ratings')
    .columns(['rateeId', 'createdAt', 'id', 'stars'])
    .execute();

  await db.schema.alterTable('applications').addColumn('ratingOfferedAt', 'bigint').execute();
  await db.schema
    .createIndex('applicationsAwaitingOffer')
    .on('applications')
    .column('jobId')
    .where(sql<boolean>`status = 'accepted' and "ratingOfferedAt" is null`)
    .execute();
}
