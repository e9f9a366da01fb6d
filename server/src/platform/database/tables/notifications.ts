import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import type { Topic } from '@treejobs/domain/notifications/topics';
import type { RemindedDate } from '@treejobs/domain/reminders/due';
import type { Flag, Instant } from '../columns';

export interface NotificationTables {
  notifications: {
    id: string;
    userId: string;
    topic: Topic;
    title: string;
    body: string;
    href: string;
    /** One person is never told twice under the same key. */
    key: string | null;
    /** The person or business that it names. */
    aboutId: string | null;
    /** Set while an email is held back for a push, in case the devices turn out to be gone. */
    isEmailHeld: Flag;
    readAt: Instant | null;
    createdAt: Instant;
  };
  /** Only for topics that someone has changed. */
  notificationChoices: { userId: string; topic: Topic; push: Flag; email: Flag };
  pushDevices: {
    id: string;
    sessionId: string;
    /** An Expo push token or a Web Push endpoint. */
    address: string;
    /** A browser's encryption keys. A phone has neither. */
    p256dh: string | null;
    auth: string | null;
    createdAt: Instant;
  };
  /** The warnings that have gone out. A changed date matches none of them, and so starts afresh. */
  reminders: {
    id: string;
    credentialId: string;
    field: RemindedDate;
    dueOn: CalendarDay;
    daysBefore: number;
  };
  /** The days whose daily jobs have been queued. */
  dailyRuns: { day: CalendarDay };
}
