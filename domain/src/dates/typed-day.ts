import type { CalendarDay } from './calendar-day';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/;
const DAY_FIRST =
  /^(?<day>\d{1,2})(?:st|nd|rd|th)?[-/. ]+(?<month>\d{1,2}|[a-z]{3,9})[-/., ]+(?<year>\d{4}|\d{2})$/;
const UNSPACED = /^(?<day>\d{2})(?<month>\d{2}|[a-z]{3})(?<year>\d{4})$/;

/** Reads a day as people in Britain type it: 31/07/2027, 31.7.27, 31st July 2027 or 2027-07-31. */
export function parseTypedDay(typed: string): CalendarDay | undefined {
  const text = typed.trim().toLowerCase().replace(' of ', ' ');
  const parts = (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text) ?? UNSPACED.exec(text))?.groups;
  if (!parts?.year || !parts.month) return undefined;

  const { month: typedMonth } = parts;
  const month = Number(typedMonth) || MONTH_NAMES.findIndex((name) => name.startsWith(typedMonth)) + 1;
  const year = parts.year.length === 2 ? fullYear(Number(parts.year)) : Number(parts.year);
  const date = new Date(Date.UTC(year, month - 1, Number(parts.day)));
  // Date rolls 31 February over into March, which is how a day that doesn't exist shows itself.
  const exists = date.getUTCMonth() === month - 1 && date.getUTCFullYear() === year;
  return exists && year >= 1950 && year <= 2100 ? date.toISOString().slice(0, 10) : undefined;
}

function fullYear(twoDigits: number): number {
  return twoDigits + (twoDigits < 70 ? 2000 : 1900);
}

/** The form in which a day is put back into a text field: 31/07/2027. */
export function toTypedDay(day: CalendarDay): string {
  return day.split('-').reverse().join('/');
}
