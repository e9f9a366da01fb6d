import { plural } from '../text/plural';

const CLOCK = /^(?<hours>\d{1,2}):(?<minutes>[0-5]\d)\s*(?:h|hrs?|hours?)?$/;
const WORDS =
  /^(?:(?<hours>\d{1,3}|\d{0,2}\.\d{1,2})\s*(?:h|hrs?|hours?)\s*)?(?:(?<minutes>\d{1,4})\s*(?:m|mins?|minutes?)?)?$/;
const BARE_NUMBER = /^[\d.]+$/;
/** Written for a quarter, a half or three quarters of an hour as often as for a decimal. */
const DOTTED_CLOCK = /^(?<hours>\d{1,2})\.(?<minutes>15|30|45)(?!\d)/;

export const toMinutes = (hours: number) => Math.round(hours * 60);

/** Two places are enough for `toMinutes` to get the same minutes back. */
export const toHours = (minutes: number) => Math.round((minutes / 60) * 100) / 100;

/** Reads a length of time as people type it: 1.5, 1:30, 1h 30 or 90 min. */
export function readHours(typed: string): { hours: number } | { message: string } {
  const text = typed.trim().toLowerCase();
  const dotted = DOTTED_CLOCK.exec(text)?.groups;
  if (dotted) {
    const { hours, minutes } = dotted;
    return {
      message: `For ${hours} h ${minutes} min, type ${hours}:${minutes}. A dot means part of an hour.`,
    };
  }
  const parts = (CLOCK.exec(text) ?? WORDS.exec(BARE_NUMBER.test(text) ? `${text}h` : text))?.groups;
  if (!parts || text === '') return { message: 'Enter the time spent, like 1.5, 1:30 or 20 min.' };
  return { hours: toHours(toMinutes(Number(parts.hours ?? 0)) + Number(parts.minutes ?? 0)) };
}

/** "6 hours", "1 h 30 min" or "20 min", each of which `readHours` reads back. */
export function formatHours(hours: number): string {
  const minutes = toMinutes(hours);
  const [whole, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (rest === 0) return plural(whole, 'hour');
  return whole === 0 ? `${rest} min` : `${whole} h ${rest} min`;
}
