import { daysLeft, OPEN_ENDED_DAYS, type Schedule, toRuns, weekdayOf } from '@treejobs/domain/calendar/days';
import { addDays, type CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { type Expression, sql } from 'kysely';
import type { Services } from '../../services';

/** `free` means marked free on every day. One booked or busy day is enough for those, and `booked` wins. */
export type Availability = 'free' | 'unmarked' | 'busy' | 'booked';

function spansAnyOf(days: CalendarDay[]) {
  const overlaps = toRuns(days).map(
    ({ first, last }) => sql`booked."startDate" <= ${last} and (booked."endDate" >= ${first}
      or booked."endDate" is null and booked."startDate" > ${addDays(first, -OPEN_ENDED_DAYS)})`,
  );
  return sql`(${sql.join([sql`1 = 0`, ...overlaps], sql` or `)})`;
}

/** `daysTaken` turned round, as SQL: whether the job `booked` takes any of these days. A test keeps them alike. */
function takesAnyOf(days: CalendarDay[]) {
  return sql`(booked."startDate" in (${sql.join(days)}) or booked."employmentType" != 'partTime' and
    case when booked."employmentType" = 'fullTime' or booked."budgetUnit" = 'year'
      then ${spansAnyOf(days.filter((day) => weekdayOf(day) < 5))} else ${spansAnyOf(days)} end)`;
}

/** How a person stands on the days that a job has left, as a column for a query over many people. */
export function availabilityOn(
  { clock }: Pick<Services, 'clock'>,
  userId: Expression<string>,
  job: Schedule & { id: string },
) {
  const days = daysLeft(job, clock.today());
  if (days.length === 0) return sql<Availability>`'unmarked'`;
  return sql<Availability>`case when exists (
      select 1 from applications as booking join jobs as booked on booked.id = booking."jobId"
      where booking."applicantId" = ${userId} and booking.status = 'accepted' and booked.id != ${job.id}
        and ${takesAnyOf(days)}
    ) then 'booked' else (
      select case when min(mark) = 'busy' then 'busy' when count(*) = ${days.length} then 'free' else 'unmarked' end
      from "markedDays" as marked where marked."userId" = ${userId} and marked.day in (${sql.join(days)})
    ) end`;
}
