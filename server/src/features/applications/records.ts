import type { Application } from '@treejobs/domain/applications/application';
import { toIso } from '../../platform/clock';
import type { Db, Row } from '../../platform/database/database';

export function toApplication(row: Row<'applications'>): Application {
  return {
    id: row.id,
    jobId: row.jobId,
    applicantId: row.applicantId,
    message: row.message,
    status: row.status,
    endedByClosure: row.endedByClosure === 1,
    cancelReason: row.cancelReason,
    needsReconfirming: row.needsReconfirming === 1,
    createdAt: toIso(row.createdAt),
    updatedAt: toIso(row.updatedAt),
  };
}

export function findApplication(db: Db, jobId: string, applicantId: string) {
  return db
    .selectFrom('applications')
    .selectAll()
    .where('jobId', '=', jobId)
    .where('applicantId', '=', applicantId)
    .executeTakeFirst();
}
