import { type Kysely, Migrator } from 'kysely';
import * as tasks from './migrations/0001-tasks';
import * as accounts from './migrations/0002-accounts';
import * as credentials from './migrations/0003-credentials';
import * as jobs from './migrations/0004-jobs';

/** Add to the end. A migration that has been released never changes. */
const MIGRATIONS = {
  '0001-tasks': tasks,
  '0002-accounts': accounts,
  '0003-credentials': credentials,
  '0004-jobs': jobs,
};

export async function migrate<Tables>(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
