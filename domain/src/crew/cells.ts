import { CREDENTIAL_STATUSES } from '../credentials/kinds';
import { hasExpired } from '../credentials/status';
import type { CalendarDay } from '../dates/calendar-day';
import type { MatrixCell } from './contract';

export const CELL_STATES = { ...CREDENTIAL_STATUSES, refresher: 'Refresher due' } as const;
export type CellState = keyof typeof CELL_STATES;

/** A ticket that is due a refresher is still held, so that is kept apart from having expired. */
export function readCell(
  cell: MatrixCell,
  today: CalendarDay,
): { state: CellState; day: CalendarDay | null } {
  return hasExpired(cell.refresherDueOn, today)
    ? { state: 'refresher', day: cell.refresherDueOn }
    : { state: cell.status, day: cell.expiresOn };
}
