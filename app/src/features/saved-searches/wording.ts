import {
  BUDGET_UNITS,
  EMPLOYMENT_TYPES,
  EXPERIENCE_LEVELS,
  JOB_TYPES,
  SECTORS,
} from '@treejobs/domain/jobs/kinds';
import { formatPence } from '@treejobs/domain/money/pence';
import type { Filters } from '@/features/jobs/filters';

function describeBudget({ minBudgetPence: min, maxBudgetPence: max, budgetUnit }: Filters): string[] {
  const unit = BUDGET_UNITS[budgetUnit];
  if (max === undefined) return min === undefined ? [] : [`From ${formatPence(min)} ${unit}`];
  return [`${min === undefined ? 'Up' : formatPence(min)} to ${formatPence(max)} ${unit}`];
}

/** Each thing that a search asks for, apart from its place. */
export function describeFilters(filters: Filters, q: string): string[] {
  return [
    ...(q ? [`“${q}”`] : []),
    ...filters.sector.map((id) => SECTORS[id]),
    ...filters.jobType.map((id) => JOB_TYPES[id]),
    ...filters.employmentType.map((id) => EMPLOYMENT_TYPES[id]),
    ...filters.experience.map((id) => EXPERIENCE_LEVELS[id]),
    ...describeBudget(filters),
    ...(filters.qualified ? ['Jobs I qualify for'] : []),
  ];
}
