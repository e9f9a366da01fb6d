import { randomUUID } from 'node:crypto';
import { API_PREFIX } from '@treejobs/domain/api/route';
import { daysLeft, toRuns } from '@treejobs/domain/calendar/days';
import { addDays } from '@treejobs/domain/dates/calendar-day';
import { describePay } from '@treejobs/domain/jobs/pay';
import { siteUrl } from '../../platform/config';
import { digest, isSameSecret } from '../../platform/digest';
import type { Download } from '../../platform/http/handlers';
import { notFound } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { isStanding } from '../moderation/standing';
import { acceptedJobs, SCHEDULE_COLUMNS } from './bookings';
import { toICalendar } from './icalendar';

type Needs = Pick<Services, 'db' | 'clock' | 'config' | 'keys'>;

const PAST_DAYS_SHOWN = 365;

const secretOf = ({ keys }: Needs, feedId: string) => `${feedId}.${digest(keys, 'calendarFeed', feedId)}`;

export async function feedAddress(services: Needs, userId: string): Promise<{ url: string | null }> {
  const { db, config } = services;
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('id')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!feed) return { url: null };
  return {
    url: siteUrl(config, `${API_PREFIX}/calendar/feeds/${secretOf(services, feed.id)}/tree-jobs.ics`),
  };
}

export async function openFeed(services: Needs, userId: string) {
  await services.db
    .insertInto('calendarFeeds')
    .values({ id: randomUUID(), userId, createdAt: services.clock.now() })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .execute();
  return feedAddress(services, userId);
}

async function ownerOf(services: Needs, secret: string): Promise<string> {
  const [feedId = ''] = secret.split('.');
  if (!isSameSecret(secret, secretOf(services, feedId))) throw notFound();
  const { userId } = await services.db
    .selectFrom('calendarFeeds')
    .select('userId')
    .where('id', '=', feedId)
    .where(({ ref }) => isStanding('person', ref('calendarFeeds.userId')))
    .executeTakeFirstOrThrow(notFound);
  return userId;
}

/** One all-day event for each unbroken run of days. It holds no site brief, since calendars get shared. */
export async function readFeed(services: Needs, secret: string): Promise<Download> {
  const { db, clock, config } = services;
  const since = addDays(clock.today(), -PAST_DAYS_SHOWN);
  const jobs = await acceptedJobs(db, await ownerOf(services, secret), since)
    .innerJoin('businesses', 'businesses.id', 'jobs.businessId')
    .select(SCHEDULE_COLUMNS.map((column) => `jobs.${column}` as const))
    .select(['jobs.title', 'jobs.postcode', 'jobs.district', 'jobs.budgetPence', 'businesses.name as hirer'])
    .orderBy('jobs.startDate')
    .execute();

  const events = jobs.flatMap((job) =>
    toRuns(daysLeft(job, since)).map(({ first, last }) => ({
      id: `${job.id}-${first}`,
      first,
      last,
      summary: job.title,
      location: `${job.postcode}, ${job.district}`,
      description: `${job.hirer}. ${describePay(job)}.`,
      url: siteUrl(config, `/jobs/${job.id}`),
    })),
  );
  return {
    contentType: 'text/calendar; charset=utf-8',
    headers: { 'x-robots-tag': 'noindex' },
    body: Buffer.from(toICalendar(events, clock.now())),
  };
}
