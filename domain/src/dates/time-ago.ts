import { plural } from '../text/plural';
import { daysBetween, formatDay, londonDay } from './calendar-day';

export const MINUTE_MS = 60_000;

/** "Just now", "5 min ago", "3 hours ago", "Yesterday", "4 days ago", then the date. */
export function timeAgo(instant: number, now: number): string {
  const minutes = Math.floor((now - instant) / MINUTE_MS);
  // Also for the future, which is where a phone with a slow clock puts something new.
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;

  const [day, today] = [londonDay(instant), londonDay(now)];
  const days = daysBetween(day, today);
  if (days === 0 || minutes < 24 * 60) return `${plural(Math.floor(minutes / 60), 'hour')} ago`;
  if (days === 1) return 'Yesterday';
  return days < 7 ? `${days} days ago` : formatDay(day, today);
}
