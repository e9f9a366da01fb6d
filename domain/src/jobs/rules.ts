import type { FieldProblem } from '../api/problem';
import type { CalendarDay } from '../dates/calendar-day';
import type { BudgetUnit, JobStatus } from './kinds';

const HOURS_A_DAY = 8;

export const TERMS_ARE_FIXED =
  'This job is over, so its pay, place and dates are fixed. Duplicate it to book more days.';

/** Hourly and daily rates compare at eight hours a day. Other units match only themselves. */
export function comparableBudget(pence: number, unit: BudgetUnit): { pence: number; unit: BudgetUnit } {
  return unit === 'hour' ? { pence: pence * HOURS_A_DAY, unit: 'day' } : { pence, unit };
}

export function hasEnded(job: { endDate: CalendarDay | null }, today: CalendarDay): boolean {
  return job.endDate !== null && job.endDate < today;
}

export function takesApplications(
  job: { status: JobStatus; endDate: CalendarDay | null },
  today: CalendarDay,
): boolean {
  return job.status === 'published' && !hasEnded(job, today);
}

interface Schedule {
  startDate: CalendarDay;
  endDate?: CalendarDay | null;
  budgetUnit: BudgetUnit;
}

/** The rules that span fields. The server applies them to a job as it stands after an edit. */
export function scheduleProblem({ startDate, endDate, budgetUnit }: Schedule): FieldProblem | undefined {
  if (!endDate) {
    const message = 'Enter an end date. Only a salaried post can leave it out.';
    return budgetUnit === 'year' ? undefined : { field: 'endDate', message };
  }
  return endDate < startDate
    ? { field: 'endDate', message: "The end date can't be before the start." }
    : undefined;
}
