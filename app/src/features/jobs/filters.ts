import { TRAVEL_MILES } from '@treejobs/domain/geo/distance';
import type { BudgetUnit, EmploymentType, Experience, JobType, Sector } from '@treejobs/domain/jobs/kinds';

export interface Filters {
  maxMiles: number;
  sector: Sector[];
  jobType: JobType[];
  employmentType: EmploymentType[];
  experience: Experience[];
  minBudgetPence?: number;
  maxBudgetPence?: number;
  budgetUnit: BudgetUnit;
  qualified?: boolean;
}

export const NO_FILTERS: Filters = {
  maxMiles: TRAVEL_MILES.usual,
  sector: [],
  jobType: [],
  employmentType: [],
  experience: [],
  budgetUnit: 'day',
};

/** Travel isn't counted: it always has a value, and the screen shows it. */
export function countFilters({
  sector,
  jobType,
  employmentType,
  experience,
  minBudgetPence,
  maxBudgetPence,
  qualified = false,
}: Filters): number {
  const hasBudget = (minBudgetPence ?? maxBudgetPence) !== undefined;
  return (
    [sector, jobType, employmentType, experience].filter((chosen) => chosen.length > 0).length +
    Number(hasBudget) +
    Number(qualified)
  );
}

export function toQuery({ sector, jobType, employmentType, experience, qualified, ...rest }: Filters) {
  return {
    ...rest,
    qualified: qualified || undefined,
    sector: sector.join(),
    jobType: jobType.join(),
    employmentType: employmentType.join(),
    experience: experience.join(),
  };
}
