import { isDiskFull } from '../disk';
import { DatabaseUnavailable, isContention } from './failures';

/** Bounds how long one group holds up everything else. */
const MAX_GROUP = 128;
/** Every group costs as much as a dozen items, so a small one waits to grow until none is under way. */
const WORTH_OVERLAPPING = 24;
/** A group that is stuck, behind a lock or on a dead connection, holds up the next for only this long. */
const PATIENCE_MS = 250;

/** Nothing that was in the group is to blame, so trying each alone would only fail more slowly. */
const isOutage = (error: NodeJS.ErrnoException) =>
  error instanceof DatabaseUnavailable || isContention(error) || isDiskFull(error);

/**
 * Lets writes share a transaction, and so a wait for the disk. A group is whatever came while the last was
 * being written, so a lone write waits for nobody. `write` gives each item its result, or an error.
 */
export function groupCommit<Item, Result>(
  groupsAtOnce: number,
  write: (items: Item[]) => Promise<(Result | Error)[]>,
) {
  type Entry = { item: Item; resolve(result: Result): void; reject(error: unknown): void };
  const waiting: Entry[] = [];
  let underWay = 0;
  let isScheduled = false;

  async function settle(group: Entry[]): Promise<void> {
    try {
      const outcomes = await write(group.map(({ item }) => item));
      for (const [at, outcome] of outcomes.entries()) {
        if (outcome instanceof Error) group[at]?.reject(outcome);
        else group[at]?.resolve(outcome);
      }
    } catch (error) {
      const isShared = group.length === 1 || isOutage(error as Error);
      for (const entry of group) {
        if (isShared) entry.reject(error);
        else await settle([entry]);
      }
    }
  }

  async function writeNext(): Promise<void> {
    isScheduled = false;
    underWay++;
    await new Promise<void>((moveOn) => {
      const patience = setTimeout(moveOn, PATIENCE_MS);
      void settle(waiting.splice(0, MAX_GROUP)).then(() => {
        clearTimeout(patience);
        moveOn();
      });
      schedule();
    });
    underWay--;
    schedule();
  }

  /** At the end of this turn of the event loop, so that all that it reads joins the group. */
  function schedule(): void {
    if (isScheduled || underWay >= groupsAtOnce || waiting.length < (underWay > 0 ? WORTH_OVERLAPPING : 1))
      return;
    isScheduled = true;
    setImmediate(writeNext);
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      schedule();
    });
}

/**
 * Repeats a list's last value up to a power of two. Each length of `in (…)` is a statement of its own, and
 * groups of every size would crowd the rest out of the cache of prepared ones.
 */
export function padded<Value>(values: Value[]): Value[] {
  const last = values.at(-1);
  if (last === undefined || values.length > 2 * MAX_GROUP) return values;
  return values.concat(Array(2 ** Math.ceil(Math.log2(values.length)) - values.length).fill(last));
}
