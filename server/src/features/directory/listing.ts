import { sql } from 'kysely';
import type { Services } from '../../services';
import { canApply } from '../entitlements/can-apply';

type Needs = Pick<Services, 'clock' | 'config'>;

/** What an entry needs to be shown. It is read afresh, so that a lapse takes effect at once. */
export const isShown = (services: Needs) => canApply(services, sql.ref('directoryEntries.id'));

export async function isListedWorker(
  services: Needs & Pick<Services, 'db'>,
  userId: string,
): Promise<boolean> {
  const found = await services.db
    .selectFrom('directoryEntries')
    .select('id')
    .where('id', '=', userId)
    .where(isShown(services))
    .executeTakeFirst();
  return found !== undefined;
}
