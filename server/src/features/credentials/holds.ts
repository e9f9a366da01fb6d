import { CREDENTIAL_TYPES } from '@treejobs/domain/credentials/catalogue';
import { meets } from '@treejobs/domain/credentials/compliance';
import { ASSESSMENT_ROUTES } from '@treejobs/domain/credentials/kinds';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { idsOf } from '@treejobs/domain/text/labels';
import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Tables } from '../../platform/database/database';

const query = expressionBuilder<Tables, never>();

/**
 * The condition that someone meets a requirement on a day. It asks the badge's own rule which records would
 * do, so that the two can't drift apart.
 */
export function holds(ownerId: Expression<string>, requiredId: string, day: CalendarDay, minSumPence = 0) {
  const types = CREDENTIAL_TYPES.filter(({ id }) => meets({ type: id, route: 'independent' }, requiredId));
  const routes = idsOf(ASSESSMENT_ROUTES).filter((route) => meets({ type: requiredId, route }, requiredId));
  const records = query
    .selectFrom('credentials')
    .select('credentials.ownerId')
    .where('credentials.ownerId', '=', ownerId)
    .where(
      'credentials.type',
      'in',
      types.map(({ id }) => id),
    )
    .where('credentials.route', 'in', routes)
    .where((held) => held.or([held('expiresOn', 'is', null), held('expiresOn', '>=', day)]))
    .$if(minSumPence > 0, (insured) => insured.where('sumInsuredPence', '>=', minSumPence));
  // Left bare, PostgreSQL turns the test into a join, and may then start from the credentials.
  return sql<SqlBool>`(${query.exists(records)}) is true`;
}
