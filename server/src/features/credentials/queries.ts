import { credentialType, fullName } from '@treejobs/domain/credentials/catalogue';
import type { Credential } from '@treejobs/domain/credentials/contract';
import { refresherDueOn } from '@treejobs/domain/credentials/refresher';
import { replacedIds } from '@treejobs/domain/credentials/renewal';
import { credentialStatus } from '@treejobs/domain/credentials/status';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import type { Db } from '../../platform/database/database';
import { scanUrl } from '../media/attach';

/** Oldest first. */
export function credentialRows(db: Db, ownerIds: string[]) {
  return db
    .selectFrom('credentials')
    .leftJoin('media', 'media.id', 'credentials.scanId')
    .selectAll('credentials')
    .select('media.kind as fileKind')
    .where('credentials.ownerId', 'in', ownerIds)
    .orderBy('credentials.createdAt')
    .orderBy('credentials.id')
    .execute();
}
type CredentialRow = Awaited<ReturnType<typeof credentialRows>>[number];

/** Takes all of one owner's rows, because whether a record is replaced depends on the others. */
export function toCredentials(
  rows: CredentialRow[],
  today: CalendarDay,
): (Credential & { createdAt: number })[] {
  const replaced = replacedIds(rows);
  return rows.map((row) => {
    const { scanId } = row;
    const type = credentialType(row.type);
    // Named one by one, because spreading so wide a row was a third of the crew matrix's time.
    return {
      id: row.id,
      ownerId: row.ownerId,
      ownerKind: row.ownerKind,
      category: row.category,
      type: row.type,
      writtenAs: row.writtenAs,
      reference: row.reference,
      issuer: row.issuer,
      route: row.route,
      issuedOn: row.issuedOn,
      expiresOn: row.expiresOn,
      refreshedOn: row.refreshedOn,
      sumInsuredPence: row.sumInsuredPence,
      serialNumber: row.serialNumber,
      examiner: row.examiner,
      examinedOn: row.examinedOn,
      lolerDueOn: row.lolerDueOn,
      fileKind: row.fileKind,
      revision: row.revision,
      createdAt: row.createdAt,
      label: type ? fullName(type) : (row.writtenAs ?? row.type),
      status: credentialStatus(row, today),
      refresherDueOn: replaced.has(row.id) ? null : refresherDueOn(row, rows),
      isReplaced: replaced.has(row.id),
      hasScan: scanId !== null,
      fileUrl: scanUrl(scanId),
    };
  });
}

/** Each person's or business's records as the owner sees them, in one query. Every id given has an entry. */
export async function credentialsOf(
  db: Db,
  ownerIds: string[],
  today: CalendarDay,
): Promise<Map<string, Credential[]>> {
  const byOwner = new Map(ownerIds.map((id): [string, CredentialRow[]] => [id, []]));
  for (const row of ownerIds.length > 0 ? await credentialRows(db, ownerIds) : []) {
    byOwner.get(row.ownerId)?.push(row);
  }
  return new Map([...byOwner].map(([id, rows]) => [id, toCredentials(rows, today)]));
}

export function withoutPrivateFields(credential: Credential): Credential {
  return {
    ...credential,
    reference: null,
    serialNumber: null,
    examiner: null,
    fileUrl: null,
    fileKind: null,
  };
}

export function findOwnRow(db: Db, ownerId: string, id: string) {
  return db
    .selectFrom('credentials')
    .selectAll()
    .where((eb) => eb.and({ id, ownerId }))
    .executeTakeFirst();
}
