import type { ApplicationStatus } from '@treejobs/domain/applications/transitions';
import type { Services } from '../../services';
import { isNotOverBy } from '../jobs/listing';

/** A booking is the other side's history too, so it outlasts either of them. */
export const ONCE_BOOKED: readonly ApplicationStatus[] = ['accepted', 'cancelled'];

/** Applications to jobs that have not ended. */
export const applicationsInHand = ({ db, clock }: Pick<Services, 'db' | 'clock'>) =>
  db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .where(isNotOverBy(clock.today()));
