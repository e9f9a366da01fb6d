import { type Db, lockRow, type Row } from '../../platform/database/database';
import { notFound } from '../../platform/http/refusal';

/** Every change to a job or its applications starts here, so they happen one at a time. */
export async function lockJob(trx: Db, id: string): Promise<Row<'jobs'>> {
  await lockRow(trx, 'jobs', id);
  return trx.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
}
