import type { Db } from './database';

/** Runs work with `db` swapped for a transaction, joining the caller's own if there is one. */
export function inTransaction<Needs extends { db: Db }, Result>(
  services: Needs,
  work: (inside: Needs) => Promise<Result>,
): Promise<Result> {
  if (services.db.isTransaction) return work(services);
  return services.db.transaction().execute((db) => work({ ...services, db }));
}
