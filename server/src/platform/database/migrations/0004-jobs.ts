import type { Kysely } from 'kysely';
import { partOf, primaryKey, refersTo, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('jobs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('businessId', 'text', partOf('businesses'))
    .addColumn('postedBy', 'text', refersTo('users'))
    .execute();
  void required;
}
