import type { Credential } from '@treejobs/domain/credentials/contract';
import { type CalendarDay, daysBetween, formatDay } from '@treejobs/domain/dates/calendar-day';
import type { RemindedDate } from '@treejobs/domain/reminders/due';
import { plural } from '@treejobs/domain/text/plural';
import type { Notice } from '../notifications/notify';

const MAX_NAMED = 12;

const WORDS = {
  expiresOn: {
    coming: 'Expires',
    past: 'Expired',
    date: 'Expiry date',
    several: 'credentials',
    advice: 'Add the renewal when you have it.',
  },
  lolerDueOn: {
    coming: 'LOLER due',
    past: 'LOLER overdue',
    date: 'LOLER due date',
    several: 'items of kit',
    advice: 'Book the thorough examination, then record the next date.',
  },
} satisfies Record<RemindedDate, object>;

function inDays(days: number): string {
  if (days === 0) return 'today';
  return days === 1 ? 'tomorrow' : `in ${plural(days, 'day')}`;
}

/** Kit is told apart by its serial number. Other references are private, and stay off lock screens. */
const nameOf = ({ label, category, reference }: Credential) =>
  category === 'equipment' && reference ? `${label} (${reference})` : label;

/** One notice for all of an owner's records that share a date, as a whole kit bag's LOLER dates do. */
export function reminderNotice(
  credentials: [Credential, ...Credential[]],
  field: RemindedDate,
  dueOn: CalendarDay,
  today: CalendarDay,
): Notice {
  const { coming, past, date, several, advice } = WORDS[field];
  const [first] = credentials;
  const isOne = credentials.length === 1;
  const isForBusiness = first.ownerKind === 'business';
  const daysLeft = daysBetween(today, dueOn);
  const heading = daysLeft < 0 ? past : `${coming} ${inDays(daysLeft)}`;
  const names = credentials.slice(0, MAX_NAMED).map(nameOf).join(', ');
  const unnamed = credentials.length - MAX_NAMED;
  const lines = [
    `${date}: ${formatDay(dueOn)}. ${advice}`,
    !isOne && (unnamed > 0 ? `${names} and ${unnamed} more.` : `${names}.`),
    isForBusiness && "This is on your business's record.",
  ];
  const list = isForBusiness ? '/business/credentials' : '/credentials';
  return {
    topic: 'reminders',
    title: `${heading}: ${isOne ? nameOf(first) : `${credentials.length} ${several}`}`,
    body: lines.filter(Boolean).join('\n'),
    href: isOne ? `${list}/${first.id}` : list,
  };
}
