/** A calendar day written `YYYY-MM-DD`. It is never an instant, and sorts as text. */
export type CalendarDay = string;

const DAY_MS = 86_400_000;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

let london: Intl.DateTimeFormat | undefined;

/** The day that it is in Britain at this instant, whatever zone the machine is in. */
export function londonDay(instant: number): CalendarDay {
  // Britain is on UTC or an hour ahead, so only the last hour needs Intl, which is slow to start and to ask.
  const utc = new Date(instant);
  if (utc.getUTCHours() < 23) return utc.toISOString().slice(0, 10);
  london ??= new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/London',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return london.format(instant).split('/').reverse().join('-');
}

export function addDays(day: CalendarDay, days: number): CalendarDay {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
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
