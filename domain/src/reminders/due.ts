import { type CalendarDay, daysBetween } from '../dates/calendar-day';

export const FIRST_WARNING_DAYS = 30;
const LAST_WARNING_DAYS = 7;

/** How long after its date a last warning that never went out is still worth sending. */
export const LATEST_DAYS_AFTER = 30;

export const REMINDED_DATES = ['expiresOn', 'lolerDueOn'] as const;
export type RemindedDate = (typeof REMINDED_DATES)[number];

/**
 * Which warning a date has reached, as its days of notice. Only the latest counts, so a record with
 * five days left gets one reminder and not two. One that was logged already out of date gets none.
 */
export function warningReached(
  dueOn: CalendarDay,
  addedOn: CalendarDay,
  today: CalendarDay,
): number | undefined {
  const daysLeft = daysBetween(today, dueOn);
  if (daysLeft > FIRST_WARNING_DAYS || daysLeft < -LATEST_DAYS_AFTER || dueOn < addedOn) return undefined;
  return daysLeft > LAST_WARNING_DAYS ? FIRST_WARNING_DAYS : LAST_WARNING_DAYS;
}
