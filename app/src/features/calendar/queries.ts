import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { useApiQuery } from '@/platform/api';
import { monthRequest } from './month';

export const useMonth = (month: CalendarDay) =>
  useApiQuery('GET /calendar', monthRequest(month), { isSaved: true });
