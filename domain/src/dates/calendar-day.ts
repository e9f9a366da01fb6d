/** A calendar day written `YYYY-MM-DD`. It is never an instant, and sorts as text. */
export type CalendarDay = string;

const DAY_MS = 86_400_000;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const padded = (number: number, digits: number) => String(number).padStart(digits, '0');

/** Several times quicker than cutting it from `toISOString`. */
export function utcDay(instant: number): CalendarDay {
  const date = new Date(instant);
  return `${padded(date.getUTCFullYear(), 4)}-${padded(date.getUTCMonth() + 1, 2)}-${padded(date.getUTCDate(), 2)}`;
}

let london: Intl.DateTimeFormat | undefined;

/** The day that it is in Britain at this instant, whatever zone the machine is in. */
export function londonDay(instant: number): CalendarDay {
  // Britain is on UTC or an hour ahead, so only the last hour needs Intl, which is slow to start and to ask.
  if (new Date(instant).getUTCHours() < 23) return utcDay(instant);
  london ??= new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/London',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return london.format(instant).split('/').reverse().join('-');
}

export function addDays(day: CalendarDay, days: number): CalendarDay {
  return utcDay(Date.parse(day) + days * DAY_MS);
}

/** Negative when `to` comes first. */
export function daysBetween(from: CalendarDay, to: CalendarDay): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** "7 Jan 2027". Given `today`, the year is left off a day in the same year. */
export function formatDay(day: CalendarDay, today?: CalendarDay): string {
  const year = day.slice(0, 4);
  const dayAndMonth = `${Number(day.slice(8))} ${MONTHS[Number(day.slice(5, 7)) - 1]}`;
  return today?.startsWith(year) ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** "7 Jan", "7–9 Jan", "28 Jan – 2 Feb" or, with no end, "From 7 Jan". */
export function formatDayRange(start: CalendarDay, end: CalendarDay | null, today: CalendarDay): string {
  if (end === null) return `From ${formatDay(start, today)}`;
  if (start === end) return formatDay(start, today);
  if (start.slice(0, 7) === end.slice(0, 7)) return `${Number(start.slice(8))}–${formatDay(end, today)}`;
  return `${formatDay(start, today)} – ${formatDay(end, today)}`;
}
