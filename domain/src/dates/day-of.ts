import { type CalendarDay, formatDay, londonDay } from './calendar-day';

/** The day in Britain of an ISO instant, as `formatDay` writes it. */
export const formatDayOf = (iso: string, today?: CalendarDay) => formatDay(londonDay(Date.parse(iso)), today);
