import { type CalendarDay, formatDayRange } from '@treejobs/domain/dates/calendar-day';
import { describePay } from '@treejobs/domain/jobs/pay';
import type { Row } from '../../platform/database/database';
import type { Notice } from '../notifications/notify';

const JOBS_NAMED = 5;

/** No more than the card shows, since free members get alerts too. */
function describe(job: Row<'jobs'>, today: CalendarDay): string {
  return `${job.district}, ${formatDayRange(job.startDate, job.endDate, today)}, ${describePay(job)}`;
}

export const jobNotice = (job: Row<'jobs'>, today: CalendarDay): Notice => ({
  topic: 'jobAlerts',
  title: `New job: ${job.title}`,
  body: `${describe(job, today)}. It fits a search that you saved.`,
  href: `/jobs/${job.id}`,
});

export function digestNotice(jobs: Row<'jobs'>[], today: CalendarDay): Notice {
  if (jobs.length === 1 && jobs[0]) return jobNotice(jobs[0], today);
  const lines = jobs.slice(0, JOBS_NAMED).map((job) => `${job.title}: ${describe(job, today)}`);
  if (jobs.length > JOBS_NAMED) lines.push(`And ${jobs.length - JOBS_NAMED} more.`);
  return {
    topic: 'jobAlerts',
    title: `${jobs.length} new jobs fit your saved searches`,
    body: lines.join('\n'),
    href: '/saved-searches?show=jobs',
  };
}
