import type { Target, TargetKind } from '@treejobs/domain/moderation/kinds';
import { type Expression, type SqlBool, sql } from 'kysely';
import { type Db, lockRow } from '../../platform/database/database';
import { Refusal } from '../../platform/http/refusal';

/** A condition: it has not been taken down or, for a person or a business, suspended. */
export function isStanding(kind: TargetKind, id: Expression<string | null> | string) {
  // Left bare, the planners turn the test into a join, and may then leave the search's own index.
  return sql<SqlBool>`(exists (select 1 from "takeDowns" as down
    where down.kind = ${sql.lit(kind)} and down."targetId" = ${id})) is false`;
}

export function findTakeDown(db: Db, { kind, targetId }: Target) {
  return db
    .selectFrom('takeDowns')
    .selectAll()
    .where((row) => row.and({ kind, targetId }))
    .executeTakeFirst();
}

export const isTakenDown = async (db: Db, kind: TargetKind, targetId: string) =>
  (await findTakeDown(db, { kind, targetId })) !== undefined;

export async function businessSuspension(db: Db, businessId: string): Promise<Refusal | undefined> {
  const suspension = await findTakeDown(db, { kind: 'business', targetId: businessId });
  return (
    suspension && new Refusal('suspended', `Your business is suspended.\n\nReason: ${suspension.reason}`)
  );
}

/** A suspension holds the same row, so it either finds the job that is being published or gets it refused. */
export async function lockStandingBusiness(trx: Db, businessId: string): Promise<void> {
  await lockRow(trx, 'businesses', businessId);
  const refusal = await businessSuspension(trx, businessId);
  if (refusal) throw refusal;
}

/** It gives the reason, so call it only for someone who has proved that the account is theirs. */
export async function requireNotSuspended(db: Db, userId: string): Promise<void> {
  const suspension = await findTakeDown(db, { kind: 'person', targetId: userId });
  if (!suspension) return;
  throw new Refusal(
    'suspended',
    `Your account is suspended. Contact us if you think that is wrong.\n\nReason: ${suspension.reason}`,
  );
}
