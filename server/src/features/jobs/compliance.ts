import { checkCompliance } from '@treejobs/domain/credentials/compliance';
import type { Compliance, Credential } from '@treejobs/domain/credentials/contract';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { type JobFacts, requirementsOf } from './columns';

/** Someone's credentials against all that a job asks for. */
export function jobCompliance(
  job: Pick<JobFacts, 'requiredCertTypes' | 'minPublicLiabilityPence' | 'endDate'>,
  held: readonly Credential[],
  today: CalendarDay,
): Compliance {
  const { endDate: jobEndDate, minPublicLiabilityPence } = job;
  return checkCompliance(requirementsOf(job), held, { today, jobEndDate, minPublicLiabilityPence });
}
