import type { Kysely } from 'kysely';

/** A job's row is wide. With these, a business's jobs are chosen by status and date before any is read. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.dropIndex('jobsByBusiness').execute();
  await db.schema
    .createIndex('jobsByBusiness')
    .on('jobs')
    .columns(['businessId', 'createdAt', 'id', 'status', 'startDate', 'endDate'])
    .execute();
}
