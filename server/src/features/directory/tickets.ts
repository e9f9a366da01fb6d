import { readRequirements } from '@treejobs/domain/credentials/names';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import { invalidInput } from '../../platform/http/refusal';
import { holdsAll } from '../credentials/holds';

const MAX_TICKETS = 30;

/** One condition on a directory entry for each ticket named. */
export function holdsEveryTicket(db: Db, typed: string, today: CalendarDay) {
  const read = readRequirements(typed.split(','));
  if ('message' in read) throw invalidInput({ field: 'tickets', message: read.message });
  if (read.ids.length > MAX_TICKETS) {
    throw invalidInput({ field: 'tickets', message: `Ask for ${MAX_TICKETS} tickets or fewer.` });
  }
  return holdsAll(
    db,
    sql.ref('directoryEntries.id'),
    read.ids.map((id) => ({ id, day: today })),
  );
}
