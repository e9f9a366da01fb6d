import type { Kysely } from 'kysely';
import { partOf, primaryKey, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('markedDays')
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('day', 'text', required)
    .addColumn('mark', 'text', required)
    .addPrimaryKeyConstraint('oneMarkADay', ['userId', 'day'])
    .execute();

  await db.schema
    .createTable('calendarFeeds')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', (column) => partOf('users')(column).unique())
    .addColumn('createdAt', 'bigint', required)
    .execute();
}
