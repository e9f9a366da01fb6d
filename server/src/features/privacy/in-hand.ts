import type { ApplicationStatus } from '@treejobs/domain/applications/transitions';
import { type SqlBool, sql } from 'kysely';
import type { Clock } from '../../platform/clock';
import type { Services } from '../../services';

/** A booking is the other side's history too, so it outlasts either of them. */
export const ONCE_BOOKED: readonly ApplicationStatus[] = ['accepted', 'cancelled'];

export const isNotOver = (clock: Clock) =>
  sql<SqlBool>`(jobs."endDate" is null or jobs."endDate" >= ${clock.today()})`;

/** Applications to jobs that have not ended. */
export const applicationsInHand = ({ db, clock }: Pick<Services, 'db' | 'clock'>) =>
  db.selectFrom('applications').innerJoin('jobs', 'jobs.id', 'applications.jobId').where(isNotOver(clock));
