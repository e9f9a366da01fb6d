import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const tasks = db.schema.alterTable('tasks');
  await tasks.addColumn('lane', 'text', (column) => column.notNull().defaultTo('work')).execute();
  await tasks.addColumn('claimedBy', 'text').execute();
  await db.schema.dropIndex('tasksByRunAt').execute();
  await db.schema.createIndex('tasksByLane').on('tasks').columns(['lane', 'runAt']).execute();
  await db.schema
    .createIndex('claimedTasks')
    .on('tasks')
    .column('claimedBy')
    .where('claimedBy', 'is not', null)
    .execute();
}
