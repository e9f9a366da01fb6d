import { type Db, lockedRow } from '../../platform/database/database';

/** Every change to a job or its applications starts here, so they happen one at a time. */
export const lockJob = (trx: Db, id: string) => lockedRow(trx, 'jobs', id);
