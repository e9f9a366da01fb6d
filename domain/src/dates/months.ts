import { type CalendarDay, utcDay } from './calendar-day';

/** The same day of another month, or that month's last day if it is shorter. */
export function addMonths(day: CalendarDay, months: number): CalendarDay {
  const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
  const sameDay = Date.UTC(year, month - 1 + months, date);
  const lastDay = Date.UTC(year, month + months, 0);
  return utcDay(Math.min(sameDay, lastDay));
}
