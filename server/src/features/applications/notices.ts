/** Who is told what about an application. Every notice leaves through `deliver`, in the change's transaction. */
import type { Side } from '@treejobs/domain/applications/transitions';
import { formatDayRange } from '@treejobs/domain/dates/calendar-day';
import { BUDGET_UNITS } from '@treejobs/domain/jobs/kinds';
import { formatPence } from '@treejobs/domain/money/pence';
import type { Db, Row } from '../../platform/database/database';
import { enqueue } from '../../platform/tasks/queue';
import type { Services } from '../../services';

type Needs = Pick<Services, 'db' | 'clock'>;

interface Facts {
  /** Whoever the reader is dealing with: the business or the applicant. */
  who: string;
  title: string;
  terms: string;
  reason: string | null;
}

const NOTICES = {
  applied: ['New applicant', ({ who, title }) => `${who} has applied for "${title}".`],
  shortlisted: ['Shortlisted', ({ who, title }) => `${who} has shortlisted you for "${title}".`],
  accepted: ['Accepted', ({ who, title, terms }) => `${who} has accepted you for "${title}".\n\n${terms}`],
  rejected: ['Not this time', ({ who, title }) => `${who} has turned down your application for "${title}".`],
  submitted: [
    'Back in the running',
    ({ who, title }) => `${who} is looking again at your application for "${title}".`,
  ],
  unaccepted: [
    'No longer booked',
    ({ who, title }) => `${who} has undone your acceptance for "${title}". You are back on the shortlist.`,
  ],
  withdrawn: ['Application withdrawn', ({ who, title }) => `${who} has withdrawn from "${title}".`],
  cancelled: [
    'Booking cancelled',
    ({ who, title, reason }) => `${who} has cancelled the booking for "${title}".\n\nReason: ${reason}`,
  ],
  closed: ['Job closed', ({ who, title }) => `${who} has closed "${title}", which ends your application.`],
  changed: [
    'Please reconfirm',
    ({ who, title, terms }) =>
      `${who} has changed the pay, place or dates of "${title}". Reconfirm if you can still do it.\n\n${terms}`,
  ],
  reconfirmed: ['Reconfirmed', ({ who, title }) => `${who} has agreed to the changes to "${title}".`],
} satisfies Record<string, [heading: string, body: (facts: Facts) => string]>;

export type ApplicationEvent = keyof typeof NOTICES;

function deliver({ db, clock }: Needs, reader: { email: string }, subject: string, body: string) {
  const text = `${body}\n\nOpen Tree Jobs to see the application.`;
  return enqueue(db, clock.now(), 'mail', { to: reader.email, subject, text });
}

/** The member who posted the job or, once they have left the business, its owner. */
function hirerOf(db: Db, { businessId, postedBy }: Row<'jobs'>) {
  return db
    .selectFrom('businesses')
    .leftJoin('teamMembers as poster', (join) =>
      join.onRef('poster.businessId', '=', 'businesses.id').on('poster.userId', '=', postedBy),
    )
    .innerJoin('users', (join) =>
      join.on(({ eb, fn }) => eb('users.id', '=', fn.coalesce('poster.userId', 'businesses.ownerId'))),
    )
    .select(['users.email', 'businesses.name'])
    .where('businesses.id', '=', businessId)
    .executeTakeFirstOrThrow();
}

/** Tells the other side of each of a job's applications what one side did. */
export async function announce(
  services: Needs,
  event: ApplicationEvent,
  by: Side,
  job: Row<'jobs'>,
  applications: Row<'applications'>[],
): Promise<void> {
  if (applications.length === 0) return;
  const { db, clock } = services;
  const ids = applications.map(({ id }) => id);
  const applicants = await db
    .selectFrom('applications')
    .innerJoin('users', 'users.id', 'applications.applicantId')
    .select(['users.email', 'users.displayName as name', 'applications.cancelReason'])
    .where('applications.id', 'in', ids)
    .execute();
  const hirer = await hirerOf(db, job);

  const [heading, body] = NOTICES[event];
  const terms = [
    `When: ${formatDayRange(job.startDate, job.endDate, clock.today())}`,
    `Where: ${job.postcode}, ${job.district}`,
    `Pay: ${formatPence(job.budgetPence)} ${BUDGET_UNITS[job.budgetUnit]}`,
  ].join('\n');
  for (const applicant of applicants) {
    const [actor, reader] = by === 'hirer' ? [hirer, applicant] : [applicant, hirer];
    const facts = { who: actor.name ?? '', title: job.title, terms, reason: applicant.cancelReason };
    await deliver(services, reader, `${heading}: ${job.title}`, body(facts));
  }
}
