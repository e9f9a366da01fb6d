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
  return { now, today: () => londonDay(now()) };
}

export function toIso(instant: number): string;
export function toIso(instant: number | null): string | null;
export function toIso(instant: number | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}
