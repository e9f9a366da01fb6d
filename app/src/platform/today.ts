import { type CalendarDay, londonDay } from '@treejobs/domain/dates/calendar-day';

export const today = (): CalendarDay => londonDay(Date.now());
