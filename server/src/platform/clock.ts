import { type CalendarDay, londonDay } from '@treejobs/domain/dates/calendar-day';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Passed in everywhere, so that tests can move it. */
export interface Clock {
  /** Milliseconds since 1970, which is how instants are stored. */
  now(): number;
  today(): CalendarDay;
}

export function createClock(now: () => number = Date.now): Clock {
  let known = { hour: Number.NaN, day: '' };
  function today(): CalendarDay {
    // Intl is slow, and London's day changes only on the hour.
    const hour = Math.floor(now() / HOUR_MS);
    if (hour !== known.hour) known = { hour, day: londonDay(hour * HOUR_MS) };
    return known.day;
  }
  return { now, today };
}

export function toIso(instant: number): string;
export function toIso(instant: number | null): string | null;
export function toIso(instant: number | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}
