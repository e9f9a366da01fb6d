import type { CalendarDay } from '../dates/calendar-day';
import { addMonths } from '../dates/months';
import { credentialType } from './catalogue';

/** When this kind of kit is usually examined next. Null where LOLER doesn't apply, or the kit is unknown. */
export function suggestedInspection(typeId: string, examinedOn: CalendarDay): CalendarDay | null {
  const months = credentialType(typeId)?.lolerMonths;
  return months ? addMonths(examinedOn, months) : null;
}
