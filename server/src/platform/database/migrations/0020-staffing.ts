import { type Kysely, sql } from 'kysely';
import { rebuildJobSearchIndexes } from './0018-saved-searches';
import { partOf, primaryKey, required } from './columns';

/** A full job drops out of both search indexes, so a search never has to look at it. */
async function markFullJobs(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable('jobs')
    .addColumn('isFull', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`update jobs set "isFull" = 1 where places <= (
    select count(*) from applications where "jobId" = jobs.id and status = 'accepted')`.execute(db);
  await rebuildJobSearchIndexes(db, sql`status = 'published' and "isFull" = 0`);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await markFullJobs(db);
  await db.schema
    .createIndex('markedDaysByDay')
    .on('markedDays')
    .columns(['day', 'mark', 'userId'])
    .execute();

  await db.schema
    .createTable('jobInvitations')
    .addColumn('id', 'text', primaryKey)
    .addColumn('jobId', 'text', partOf('jobs'))
    .addColumn('businessId', 'text', partOf('businesses'))
    .addColumn('workerId', 'text', partOf('users'))
    .addColumn('declinedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('oneJobInvitationEach', ['jobId', 'workerId'])
    .execute();
  await db.schema
    .createIndex('jobInvitationsByWorker')
    .on('jobInvitations')
    .columns(['workerId', 'createdAt', 'id'])
    .execute();
  await db.schema
    .createIndex('jobInvitationsByBusiness')
    .on('jobInvitations')
    .columns(['businessId', 'createdAt', 'workerId'])
    .execute();

  await db.schema
    .createTable('siteBriefs')
    .addColumn('jobId', 'text', (column) => partOf('jobs')(column).primaryKey())
    .addColumn('address', 'text', required)
    .addColumn('startTime', 'text', required)
    .addColumn('phone', 'text', required)
    .addColumn('notes', 'text', required)
    .addColumn('documentId', 'text', (column) => column.references('media.id').onDelete('set null'))
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('siteBriefsByDocument').on('siteBriefs').column('documentId').execute();
}
