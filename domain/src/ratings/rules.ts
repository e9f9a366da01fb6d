import type { ApplicationStatus } from '../applications/transitions';
import { addDays, type CalendarDay, formatDay } from '../dates/calendar-day';

/** What each number of stars means, from one up. */
export const STAR_MEANINGS = ['Poor', 'Below par', 'Fair', 'Good', 'Excellent'] as const;
export const MAX_STARS = STAR_MEANINGS.length;
export const MAX_COMMENT_CHARACTERS = 500;
export const OPEN_ENDED_WAIT_DAYS = 30;

interface Dates {
  startDate: CalendarDay;
  endDate: CalendarDay | null;
}

/** The first day that a job can be rated. */
function ratingOpensOn({ startDate, endDate }: Dates): CalendarDay {
  return endDate === null ? addDays(startDate, OPEN_ENDED_WAIT_DAYS) : addDays(endDate, 1);
}

export function whyNotRatable(status: ApplicationStatus, job: Dates, today: CalendarDay): string | undefined {
  if (status === 'cancelled') return "A cancelled booking can't be rated.";
  if (status !== 'accepted') return 'Only an accepted application can be rated.';
  const opensOn = ratingOpensOn(job);
  return today < opensOn ? `This job can be rated from ${formatDay(opensOn, today)}.` : undefined;
}

export function isRatable(status: ApplicationStatus, job: Dates, today: CalendarDay): boolean {
  return whyNotRatable(status, job, today) === undefined;
}
