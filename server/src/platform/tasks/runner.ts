import type { Logger } from 'pino';
import { HOUR_MS } from '../clock';
import type { Row } from '../database/database';
import { type ClaimNeeds, claim, lanesWithDueTasks, releaseOwn } from './claims';
import type { Lane, TaskKind, TaskPayloads } from './queue';

const POLL_MS = 1000;
const MAX_IN_LANE = 8;
/** With the waits below, about a day of trying. */
const MAX_ATTEMPTS = 32;
const retryDelay = (attempts: number) => Math.min(5000 * 2 ** (attempts - 1), HOUR_MS);

/** Thrown by a handler when trying again could not help. */
export class PermanentFailure extends Error {}

/** A task runs at least once. Its id stays the same across attempts. */
export type TaskHandlers<Kinds extends TaskKind = TaskKind> = {
  [Kind in Kinds]: (payload: TaskPayloads[Kind], taskId: string) => Promise<void>;
};

export function startTaskRunner(services: ClaimNeeds & { log: Logger }, handlers: TaskHandlers) {
  const { db, clock, log } = services;
  const running = new Map<Row<'tasks'>, Promise<void>>();
  let latestLook = Promise.resolve();
  let isLookWaiting = false;
  let isStopped = false;
  /** A claim or an outcome may have gone unrecorded, leaving a task under this server's name. */
  let hasLostTouch = false;

  function report(error: unknown): void {
    if (!hasLostTouch) log.error({ err: error }, 'Could not reach the task table');
    hasLostTouch = true;
  }

  async function run({ id, kind, payload, attempts }: Row<'tasks'>) {
    try {
      await handlers[kind as TaskKind](JSON.parse(payload), id);
    } catch (error) {
      const about = { err: error, taskId: id, kind, attempts };
      if (!(error instanceof PermanentFailure) && attempts < MAX_ATTEMPTS) {
        log.warn(about, 'Task failed and will be tried again');
        const runAt = clock.now() + retryDelay(attempts);
        await db.updateTable('tasks').set({ runAt, claimedBy: null }).where('id', '=', id).execute();
        return;
      }
      log.error(about, 'Task failed for good');
    }
    await db.deleteFrom('tasks').where('id', '=', id).execute();
  }

  function start(task: Row<'tasks'>): void {
    const work = run(task)
      .catch(report)
      .finally(() => {
        running.delete(task);
        wake();
      });
    running.set(task, work);
  }

  const roomIn = (lane: Lane) =>
    MAX_IN_LANE - [...running.keys()].filter((task) => task.lane === lane).length;

  async function claimDue() {
    isLookWaiting = false;
    if (isStopped) return;
    if (hasLostTouch) {
      await releaseOwn(
        services,
        [...running.keys()].map(({ id }) => id),
      );
      hasLostTouch = false;
    }
    for (const lane of await lanesWithDueTasks(services)) {
      const room = roomIn(lane);
      if (room > 0) for (const task of await claim(services, lane, room)) start(task);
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
      await Promise.all(running.values());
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
