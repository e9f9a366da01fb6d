import { expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Tables } from '../../platform/database/database';
import type { Services } from '../../services';
import { bestPlan } from '../entitlements/live-plans';

type Needs = Pick<Services, 'clock' | 'config'>;

const entry = expressionBuilder<Tables, 'directoryEntries'>();

/** What an entry needs to be shown. It is read afresh, so that a lapse takes effect at once. */
export function isShown(services: Needs) {
  if (services.config.isWorkSeekingFree) return sql<SqlBool>`true`;
  const businessId = entry
    .selectFrom('teamMembers')
    .select('teamMembers.businessId')
    .whereRef('teamMembers.userId', '=', 'directoryEntries.id');
  const plan = bestPlan(services, entry.ref('directoryEntries.id'), businessId.$asScalar());
  return sql<SqlBool>`(${entry.exists(plan.clearOrderBy().select('entitlements.id'))}) is true`;
}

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
