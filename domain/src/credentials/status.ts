import { type CalendarDay, daysBetween } from '../dates/calendar-day';
import type { CredentialStatus } from './kinds';

const EXPIRING_WITHIN_DAYS = 30;

/** Something that runs out today is still in date, and something with no date never runs out. */
export const hasExpired = (day: CalendarDay | null, today: CalendarDay) => day !== null && day < today;

export function dayStatus(day: CalendarDay | null, today: CalendarDay): CredentialStatus {
  if (day === null) return 'valid';
  if (hasExpired(day, today)) return 'expired';
  return daysBetween(today, day) <= EXPIRING_WITHIN_DAYS ? 'expiring' : 'valid';
}

/** The worse of the expiry and LOLER dates. */
export function credentialStatus(
  { expiresOn, lolerDueOn }: { expiresOn: CalendarDay | null; lolerDueOn: CalendarDay | null },
  today: CalendarDay,
): CredentialStatus {
  return dayStatus(byExpiry(expiresOn, lolerDueOn) < 0 ? expiresOn : lolerDueOn, today);
}

/** Orders expiry dates, soonest first. Having none comes last. */
export function byExpiry(a: CalendarDay | null, b: CalendarDay | null): number {
  if (a === b) return 0;
  return b === null || (a !== null && a < b) ? -1 : 1;
}
