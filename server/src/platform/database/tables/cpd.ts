import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import type { Flag, Instant } from '../columns';

export interface CpdTables {
  cpdEntries: {
    id: string;
    userId: string;
    date: CalendarDay;
    /** Whole minutes, so that totals are exact. */
    minutes: number;
    topic: string;
    toolboxTalk: Flag;
    createdAt: Instant;
  };
}
