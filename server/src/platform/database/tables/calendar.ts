import type { Mark } from '@treejobs/domain/calendar/days';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import type { Instant } from '../columns';

export interface CalendarTables {
  markedDays: { userId: string; day: CalendarDay; mark: Mark };
  /** A feed's secret is its id and a keyed digest of that, so this row alone opens nothing. */
  calendarFeeds: { id: string; userId: string; createdAt: Instant };
}
