import { readRequirements } from '@treejobs/domain/credentials/names';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { invalidInput } from '../../platform/http/refusal';
import { holdersOf } from '../credentials/holds';

const MAX_TICKETS = 30;

/** The holders of each ticket named. */
export function holdersOfEach(typed: string, today: CalendarDay) {
  const read = readRequirements(typed.split(','));
  if ('message' in read) throw invalidInput({ field: 'tickets', message: read.message });
  if (read.ids.length > MAX_TICKETS) {
    throw invalidInput({ field: 'tickets', message: `Ask for ${MAX_TICKETS} tickets or fewer.` });
  }
  return read.ids.map((id) => holdersOf({ id, day: today }));
}
