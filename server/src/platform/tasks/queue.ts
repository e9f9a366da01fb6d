import { randomUUID } from 'node:crypto';
import type { Db } from '../database/database';

/** Each kind of background work, with what it is given. */
export interface TaskPayloads {
  mail: { to: string; subject: string; text: string };
  sealedMail: { sealed: string };
}
export type TaskKind = keyof TaskPayloads;

/** Pass the transaction that makes the change, so that the two commit together or not at all. */
export async function enqueue<Kind extends TaskKind>(
  trx: Db,
  now: number,
  kind: Kind,
  payload: TaskPayloads[Kind],
): Promise<void> {
  await trx
    .insertInto('tasks')
    .values({
      id: randomUUID(),
      kind,
      payload: JSON.stringify(payload),
      attempts: 0,
      runAt: now,
      createdAt: now,
    })
    .execute();
}
