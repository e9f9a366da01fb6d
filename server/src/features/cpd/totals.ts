import type { CpdMonth, CpdTotals } from '@treejobs/domain/cpd/contract';
import { toHours } from '@treejobs/domain/cpd/hours';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { addMonths } from '@treejobs/domain/dates/months';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';

const MONTHS = 36;

/** The same date a year ago has just dropped out, so a yearly course is never counted twice. */
export async function cpdTotals(db: Db, userId: string, today: CalendarDay): Promise<CpdTotals> {
  const { lastYear, lastThreeYears } = await db
    .selectFrom('cpdEntries')
    .select(({ fn }) => [
      fn.sum('minutes').filterWhere('date', '>', addMonths(today, -12)).as('lastYear'),
      fn.sum('minutes').as('lastThreeYears'),
    ])
    .where('userId', '=', userId)
    .where('date', '>', addMonths(today, -MONTHS))
    .executeTakeFirstOrThrow();
  return { lastYearHours: toHours(Number(lastYear)), lastThreeYearsHours: toHours(Number(lastThreeYears)) };
}

export async function cpdByMonth(db: Db, userId: string, today: CalendarDay): Promise<CpdMonth[]> {
  const months = Array.from({ length: MONTHS }, (_, index) =>
    addMonths(today, index + 1 - MONTHS).slice(0, 7),
  );
  const rows = await db
    .selectFrom('cpdEntries')
    .select(({ fn, ref }) => [
      sql<string>`substr(${ref('date')}, 1, 7)`.as('month'),
      fn.sum('minutes').as('minutes'),
      fn.sum('minutes').filterWhere('toolboxTalk', '=', 1).as('talkMinutes'),
    ])
    .where('userId', '=', userId)
    .where('date', '>=', `${months[0]}-01`)
    .groupBy('month')
    .execute();
  return months.map((month) => {
    const row = rows.find((other) => other.month === month);
    return {
      month,
      hours: toHours(Number(row?.minutes ?? 0)),
      toolboxTalkHours: toHours(Number(row?.talkMinutes ?? 0)),
    };
  });
}
