import { addDays, type CalendarDay, daysBetween, formatDayRange } from '../dates/calendar-day';
import type { BudgetUnit, EmploymentType } from '../jobs/kinds';

export const MARKS = { free: 'Free', busy: 'Busy' } as const;
export type Mark = keyof typeof MARKS;

/** How far ahead days can be marked, and how much of a long job is checked for clashes. */
export const HORIZON_DAYS = 731;

/** Nobody tells the app when they leave a permanent post, so it can't fill their calendar for ever. */
export const OPEN_ENDED_DAYS = 12 * 7;

export interface Schedule {
  startDate: CalendarDay;
  endDate: CalendarDay | null;
  employmentType: EmploymentType;
  budgetUnit: BudgetUnit;
}

/** Monday is 0. */
export const weekdayOf = (day: CalendarDay) => (new Date(day).getUTCDay() + 6) % 7;

export function daysFrom(first: CalendarDay, last: CalendarDay): CalendarDay[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, step) => addDays(first, step));
}

/** A part-time post doesn't say which days it takes, so only its first is certain. */
function lastDayOf({ startDate, endDate, employmentType }: Schedule): CalendarDay {
  if (employmentType === 'partTime') return startDate;
  return endDate ?? addDays(startDate, OPEN_ENDED_DAYS - 1);
}

/** Which of these days a job takes. A full-time or salaried post leaves the weekends. */
export function daysTaken(job: Schedule, days: readonly CalendarDay[]): CalendarDay[] {
  const [first, last] = [job.startDate, lastDayOf(job)];
  const takesWeekends = job.employmentType !== 'fullTime' && job.budgetUnit !== 'year';
  return days.filter(
    (day) => day >= first && day <= last && (takesWeekends || day === first || weekdayOf(day) < 5),
  );
}

/** The days that a job takes from `from` on, up to the horizon. */
export function daysLeft(job: Schedule, from: CalendarDay): CalendarDay[] {
  const first = job.startDate > from ? job.startDate : from;
  const count = Math.min(daysBetween(first, lastDayOf(job)), HORIZON_DAYS);
  return daysTaken(job, daysFrom(first, addDays(first, count)));
}

/** Sorted days as unbroken runs. */
export function toRuns(days: readonly CalendarDay[]): { first: CalendarDay; last: CalendarDay }[] {
  const runs: ReturnType<typeof toRuns> = [];
  for (const day of days) {
    const run = runs.at(-1);
    if (run && daysBetween(run.last, day) === 1) run.last = day;
    else runs.push({ first: day, last: day });
  }
  return runs;
}

const RUNS_NAMED = 3;

/** "7–9 Jan, 12 Jan". */
export function describeDays(days: readonly CalendarDay[], today: CalendarDay): string {
  const runs = toRuns(days);
  const named = runs.slice(0, RUNS_NAMED).map(({ first, last }) => formatDayRange(first, last, today));
  return named.join(', ') + (runs.length > RUNS_NAMED ? ' and later days' : '');
}
