import { CREDENTIAL_TYPES } from '@treejobs/domain/credentials/catalogue';
import { meets } from '@treejobs/domain/credentials/compliance';
import { ASSESSMENT_ROUTES } from '@treejobs/domain/credentials/kinds';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { idsOf } from '@treejobs/domain/text/labels';
import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Db, Tables } from '../../platform/database/database';

const query = expressionBuilder<Tables, never>();

/** With fewer records than this, listing a ticket's holders is quicker than asking after each person in range. */
const SCARCE_BELOW = 3000;

interface Requirement {
  id: string;
  day: CalendarDay;
  minSumPence?: number;
}

/** It asks the badge's own rule which records would do, so that the two can't drift apart. */
function typesMeeting(requiredId: string): string[] {
  return CREDENTIAL_TYPES.flatMap(({ id }) =>
    meets({ type: id, route: 'independent' }, requiredId) ? id : [],
  );
}

function holders({ id, day, minSumPence = 0 }: Requirement) {
  const routes = idsOf(ASSESSMENT_ROUTES).filter((route) => meets({ type: id, route }, id));
  return (
    query
      .selectFrom('credentials')
      .select('credentials.ownerId')
      .where('credentials.type', 'in', typesMeeting(id))
      // As an expression, it is tested on the record found. SQLite would look each route up in turn.
      .where(sql`credentials.route || ''`, 'in', routes)
      .where((held) => held.or([held('expiresOn', 'is', null), held('expiresOn', '>=', day)]))
      .$if(minSumPence > 0, (insured) => insured.where('sumInsuredPence', '>=', minSumPence))
  );
}

/** The condition that someone meets a requirement on a day. */
export function holds(ownerId: Expression<string>, requirement: Requirement) {
  // Left bare, PostgreSQL turns the test into a join, and may then start from the credentials.
  return sql<SqlBool>`(${query.exists(holders(requirement).where('credentials.ownerId', '=', ownerId))}) is true`;
}

/** The conditions that someone meets them all, for a search among many people: the scarcest comes first. */
export async function holdsAll(db: Db, ownerId: Expression<string>, requirements: Requirement[]) {
  if (requirements.length === 0) return [];
  const records = await db
    .selectNoFrom(
      requirements.map(({ id }) =>
        sql<number>`(select count(*) from (select 1 from credentials
          where type in (${sql.join(typesMeeting(id))}) limit ${sql.lit(SCARCE_BELOW)}) as some_records)`.as(
          id,
        ),
      ),
    )
    .executeTakeFirstOrThrow();
  const countOf = ({ id }: Requirement) => records[id] ?? 0;
  return [...requirements]
    .sort((a, b) => countOf(a) - countOf(b))
    .map((one, place) =>
      place === 0 && countOf(one) < SCARCE_BELOW
        ? sql<SqlBool>`(${ownerId} in ${holders(one)}) is true`
        : holds(ownerId, one),
    );
}
