import type { Db } from '../../platform/database/database';

export function findInvitation(db: Db, jobId: string, workerId: string) {
  return db
    .selectFrom('jobInvitations')
    .selectAll()
    .where((invitation) => invitation.and({ jobId, workerId }))
    .executeTakeFirst();
}
