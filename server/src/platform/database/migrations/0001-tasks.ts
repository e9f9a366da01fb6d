import type { Kysely } from 'kysely';
import { primaryKey, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('tasks')
    .addColumn('id', 'text', primaryKey)
    .addColumn('kind', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('runAt', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('tasksByRunAt').on('tasks').column('runAt').execute();
}
