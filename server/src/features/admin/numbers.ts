import type { Numbers } from '@treejobs/domain/admin/contract';
import { STAND_IN_PREFIX } from '@treejobs/domain/privacy/stand-in';
import { type Expression, sql } from 'kysely';
import { DAY_MS, toIso } from '../../platform/clock';
import type { Tables } from '../../platform/database/database';
import type { Services } from '../../services';
import { bestPlan, businessHasPlan } from '../entitlements/live-plans';
import { IS_PUBLISHED, isCurrent } from '../jobs/listing';
import { IS_SHOWN } from '../tip-sites/search';

const count = (table: keyof Tables, ...conditions: Expression<unknown>[]) =>
  sql<number>`(select count(*) from ${sql.table(table)} where ${sql.join(conditions, sql` and `)})`;

export async function readNumbers(services: Pick<Services, 'db' | 'clock' | 'config'>): Promise<Numbers> {
  const weekAgo = services.clock.now() - 7 * DAY_MS;
  const isHere = sql`id not like ${`${STAND_IN_PREFIX}%`}`;
  const isNew = sql`"createdAt" > ${weekAgo}`;
  const isOpen = sql`status = 'open'`;
  const ownTier = bestPlan(services, sql.ref('users.id'), sql`null`).select('entitlements.tier');

  const { oldest, joined, jobs, applications, reports, ...totals } = await services.db
    .selectNoFrom([
      count('reports', isOpen).as('openReports'),
      sql<number | null>`(select min("createdAt") from reports where ${isOpen})`.as('oldest'),
      count('tipSites', IS_SHOWN, sql`verified = 0`).as('unverifiedTipSites'),
      count('users', isHere).as('people'),
      count('businesses', isHere).as('businesses'),
      count('users', sql`${ownTier} = 'subscriber'`).as('onSubscriberPlan'),
      count('businesses', businessHasPlan(services, sql.ref('businesses.id'))).as('onBusinessPlan'),
      count('jobs', IS_PUBLISHED, isCurrent(services)).as('liveJobs'),
      count('takeDowns', sql`kind in ('person', 'business')`).as('suspended'),
      count('users', isHere, isNew).as('joined'),
      count('jobs', sql`"publishedAt" > ${weekAgo}`).as('jobs'),
      count('applications', isNew).as('applications'),
      count('reports', isNew).as('reports'),
    ])
    .executeTakeFirstOrThrow();
  return { ...totals, oldestOpenReportAt: toIso(oldest), lastWeek: { joined, jobs, applications, reports } };
}
