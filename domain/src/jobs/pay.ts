import { formatPence } from '../money/pence';
import { BUDGET_UNITS, type BudgetUnit } from './kinds';

/** "£180 a day". */
export function describePay(job: { budgetPence: number; budgetUnit: BudgetUnit }): string {
  return `${formatPence(job.budgetPence)} ${BUDGET_UNITS[job.budgetUnit]}`;
}
