import type { Services } from '../../services';
import { HOUR_MS, MINUTE_MS } from '../clock';
import type { Row } from '../database/database';
import type { TaskKind, TaskPayloads } from './queue';

const POLL_MS = 1000;
const MAX_RUNNING = 8;
const LEASE_MS = 5 * MINUTE_MS;
/** With the waits below, about a day of trying. */
const MAX_ATTEMPTS = 32;
const retryDelay = (attempts: number) => Math.min(5000 * 2 ** (attempts - 1), HOUR_MS);

/** Thrown by a handler when trying again could not help. */
export class PermanentFailure extends Error {}

/** A task runs at least once. Its id stays the same across attempts. */
export type TaskHandlers<Kinds extends TaskKind = TaskKind> = {
  [Kind in Kinds]: (payload: TaskPayloads[Kind], taskId: string) => Promise<void>;
};

export function startTaskRunner(
  { db, clock, log }: Pick<Services, 'db' | 'clock' | 'log'>,
  handlers: TaskHandlers,
) {
  const running = new Set<Promise<void>>();
  let latestLook = Promise.resolve();
  let isLookWaiting = false;
  let isStopped = false;
  const report = (error: unknown) => log.error({ err: error }, 'Could not reach the task table');

  async function run({ id, kind, payload, attempts }: Row<'tasks'>) {
    try {
      await handlers[kind as TaskKind](JSON.parse(payload), id);
    } catch (error) {
      const about = { err: error, taskId: id, kind, attempts };
      if (!(error instanceof PermanentFailure) && attempts < MAX_ATTEMPTS) {
        log.warn(about, 'Task failed and will be tried again');
        const runAt = clock.now() + retryDelay(attempts);
        await db.updateTable('tasks').set({ runAt }).where('id', '=', id).execute();
        return;
      }
      log.error(about, 'Task failed for good');
    }
    await db.deleteFrom('tasks').where('id', '=', id).execute();
  }

  async function claimDue() {
    isLookWaiting = false;
    if (isStopped || running.size >= MAX_RUNNING) return;
    const now = clock.now();
    const due = await db
      .selectFrom('tasks')
      .select('id')
      .where('runAt', '<=', now)
      .orderBy('runAt')
      .limit(MAX_RUNNING - running.size)
      .execute();

    for (const { id } of due) {
      // Of several servers that saw this task, only one finds it still due.
      const task = await db
        .updateTable('tasks')
        .set((row) => ({ runAt: now + LEASE_MS, attempts: row('attempts', '+', 1) }))
        .where('id', '=', id)
        .where('runAt', '<=', now)
        .returningAll()
        .executeTakeFirst();
      if (!task) continue;
      const work = run(task)
        .catch(report)
        .finally(() => {
          running.delete(work);
          wake();
        });
      running.add(work);
    }
  }

  /** Looks for due tasks now. Any number of calls during one look lead to one more. */
  function wake(): void {
    if (isLookWaiting) return;
    isLookWaiting = true;
    latestLook = latestLook.then(claimDue).catch(report);
  }

  /** Resolves once nothing is running or due. */
  async function drain(): Promise<void> {
    wake();
    let look: Promise<void>;
    do {
      look = latestLook;
      await look;
      await Promise.all(running);
    } while (look !== latestLook);
  }

  const poll = setInterval(wake, POLL_MS);
  wake();
  return {
    wake,
    drain,
    /** Finishes what has started and leaves the rest in the table. */
    async stop() {
      isStopped = true;
      clearInterval(poll);
      await drain();
    },
  };
}
