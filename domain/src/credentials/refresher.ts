import type { CalendarDay } from '../dates/calendar-day';
import { addMonths } from '../dates/months';
import { credentialType } from './catalogue';
import { meets } from './compliance';
import type { Credential } from './contract';

/** What is asked of someone who uses the ticket full time. */
export const REFRESH_YEARS = 5;

type Trained = Pick<Credential, 'type' | 'route' | 'issuedOn' | 'refreshedOn' | 'expiresOn'>;

const isGroundChainsaw = ({ type }: Trained) => credentialType(type)?.isGroundChainsaw;

/**
 * When a ticket that never expires wants refreshing, given all that its holder has. Training on any
 * ground-based chainsaw unit restarts the clock for the others, if it was assessed as that unit requires.
 */
export function refresherDueOn(record: Trained, held: readonly Trained[]): CalendarDay | null {
  if (!credentialType(record.type)?.isRefreshed || record.expiresOn) return null;
  const related = held.filter((other) =>
    isGroundChainsaw(record) ? isGroundChainsaw(other) : other.type === record.type,
  );
  const counted = [record, ...related.filter((other) => meets(other, other.type))];
  const days = counted.flatMap(({ issuedOn, refreshedOn }) => refreshedOn ?? issuedOn ?? []);
  const lastTrained = days.sort().at(-1);
  return lastTrained ? addMonths(lastTrained, REFRESH_YEARS * 12) : null;
}
