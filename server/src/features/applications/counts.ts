import { expressionBuilder } from 'kysely';
import type { Db, Tables } from '../../platform/database/database';

const all = expressionBuilder<Tables, 'applications'>().fn.countAll<number>();

export const APPLICANT_COUNTS = [
  all.filterWhere('status', '!=', 'withdrawn').as('applicantCount'),
  all.filterWhere('status', '=', 'submitted').as('newCount'),
  all.filterWhere('status', '=', 'accepted').as('acceptedCount'),
] as const;

export function countApplicants(db: Db, jobId: string) {
  return db
    .selectFrom('applications')
    .select(APPLICANT_COUNTS)
    .where('jobId', '=', jobId)
    .executeTakeFirstOrThrow();
}
