import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';

function namer(parts: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat('en-GB', { ...parts, timeZone: 'UTC' });
  return (day: CalendarDay) => format.format(new Date(day));
}

export const nameMonth = namer({ month: 'long', year: 'numeric' });
export const nameWeekday = namer({ weekday: 'short' });
