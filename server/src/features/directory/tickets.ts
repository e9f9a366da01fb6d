import { CREDENTIAL_TYPES } from '@treejobs/domain/credentials/catalogue';
import { meets } from '@treejobs/domain/credentials/compliance';
import { ASSESSMENT_ROUTES } from '@treejobs/domain/credentials/kinds';
import { readRequirements } from '@treejobs/domain/credentials/names';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { idsOf } from '@treejobs/domain/text/labels';
import { expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Tables } from '../../platform/database/database';
import { invalidInput } from '../../platform/http/refusal';

const MAX_TICKETS = 30;

const entry = expressionBuilder<Tables, 'directoryEntries'>();

/** Asks the badge's own rule which records would do, so that the two can't drift apart. */
function holds(requiredId: string, today: CalendarDay) {
  const types = CREDENTIAL_TYPES.filter(({ id }) => meets({ type: id, route: 'independent' }, requiredId));
  const routes = idsOf(ASSESSMENT_ROUTES).filter((route) => meets({ type: requiredId, route }, requiredId));
  const records = entry
    .selectFrom('credentials')
    .select('credentials.ownerId')
    .whereRef('credentials.ownerId', '=', 'directoryEntries.id')
    .where(
      'credentials.type',
      'in',
      types.map(({ id }) => id),
    )
    .where('credentials.route', 'in', routes)
    .where((held) => held.or([held('expiresOn', 'is', null), held('expiresOn', '>=', today)]));
  // Left bare, PostgreSQL turns the test into a join, and may then start from the credentials.
  return sql<SqlBool>`(${entry.exists(records)}) is true`;
}

/** One condition on a directory entry for each ticket named. */
export function holdsEveryTicket(typed: string, today: CalendarDay) {
  const read = readRequirements(typed.split(','));
  if ('message' in read) throw invalidInput({ field: 'tickets', message: read.message });
  if (read.ids.length > MAX_TICKETS) {
    throw invalidInput({ field: 'tickets', message: `Ask for ${MAX_TICKETS} tickets or fewer.` });
  }
  return read.ids.map((id) => holds(id, today));
}
