import type { Kysely } from 'kysely';
import { partOf, required } from './columns';

/** Deleting an account looks rows up by each of these. */
const INDEXES = [
  ['notificationsBySubject', 'notifications', 'aboutId'],
  ['challengesByUser', 'challenges', 'userId'],
  ['jobsByPoster', 'jobs', 'postedBy'],
  ['ratingsByRater', 'ratings', 'raterId'],
  ['threadMarksByUser', 'threadMarks', 'userId'],
] as const;

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('sessions').addColumn('device', 'text').execute();
  await db.schema.alterTable('notifications').addColumn('aboutId', 'text').execute();
  await db.schema
    .alterTable('challenges')
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .execute();

  await db.schema
    .createTable('unusedUploads')
    .addColumn('mediaId', 'text', (column) => partOf('media')(column).primaryKey())
    .addColumn('since', 'bigint', required)
    .execute();

  for (const [name, table, column] of INDEXES) {
    await db.schema.createIndex(name).on(table).column(column).execute();
  }
}
