import { readRequirements } from '@treejobs/domain/credentials/names';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { sql } from 'kysely';
import { invalidInput } from '../../platform/http/refusal';
import { holds } from '../credentials/holds';

const MAX_TICKETS = 30;

/** One condition on a directory entry for each ticket named. */
export function holdsEveryTicket(typed: string, today: CalendarDay) {
  const read = readRequirements(typed.split(','));
  if ('message' in read) throw invalidInput({ field: 'tickets', message: read.message });
  if (read.ids.length > MAX_TICKETS) {
    throw invalidInput({ field: 'tickets', message: `Ask for ${MAX_TICKETS} tickets or fewer.` });
  }
  return read.ids.map((id) => holds(sql.ref('directoryEntries.id'), id, today));
}
