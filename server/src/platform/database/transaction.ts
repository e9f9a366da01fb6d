import type { Db } from './database';

const awaitingCommit = new WeakMap<Db, (() => void)[]>();

/** Runs work with `db` swapped for a transaction, joining the caller's own if there is one. */
export async function inTransaction<Needs extends { db: Db }, Result>(
  services: Needs,
  work: (inside: Needs) => Promise<Result>,
): Promise<Result> {
  if (services.db.isTransaction) return work(services);
  const effects: (() => void)[] = [];
  const result = await services.db.transaction().execute((db) => {
    awaitingCommit.set(db, effects);
    return work({ ...services, db });
  });
  for (const effect of effects) effect();
  return result;
}

/** Holds back what a rollback could not undo. Outside a transaction it happens at once. */
export function afterCommit(db: Db, effect: () => void): void {
  const effects = awaitingCommit.get(db);
  if (effects) effects.push(effect);
  else if (db.isTransaction) throw new Error('afterCommit needs a transaction begun by inTransaction');
  else effect();
}
