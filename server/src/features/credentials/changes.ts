import { randomUUID } from 'node:crypto';
import { OTHER_TYPE } from '@treejobs/domain/credentials/catalogue';
import type { CredentialFields } from '@treejobs/domain/credentials/contract';
import { resolveType } from '@treejobs/domain/credentials/resolve-type';
import { credentialProblems, MAX_CREDENTIALS } from '@treejobs/domain/credentials/rules';
import { type Db, lockRow, type Row } from '../../platform/database/database';
import { inTransaction } from '../../platform/database/transaction';
import { invalidInput, notFound, Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { requireOwnMedia, scanUrl } from '../media/attach';
import { removeMediaFiles } from '../media/files';
import { deleteUnusedScans } from '../media/unused-scans';
import { findOwnRow } from './queries';

type Needs = Pick<Services, 'db' | 'clock' | 'config' | 'log'>;
type Stored = Row<'credentials'>;
type Edit = Partial<CredentialFields>;

/** What a new record holds before its fields are applied. */
const BLANK = {
  type: '',
  category: 'ticket',
  writtenAs: null,
  reference: '',
  issuer: null,
  route: 'independent',
  issuedOn: null,
  expiresOn: null,
  lolerDueOn: null,
  scanId: null,
} as const;

/** The holder's wording and category stay while the type does. */
function nameAfter(before: Stored, edit: Edit) {
  const { type = before.type } = edit;
  const isSameType = type === before.type;
  const kept = isSameType && { writtenAs: before.writtenAs };
  const category = isSameType && type === OTHER_TYPE ? before.category : undefined;
  const named = resolveType({ ...kept, category, ...edit, type });
  if ('message' in named) throw invalidInput(named);
  return named;
}

async function scanAfter(db: Db, { ownerId, scanId }: Stored, fileUrl: Edit['fileUrl']) {
  if (fileUrl === undefined || fileUrl === scanUrl(scanId)) return scanId;
  return fileUrl ? requireOwnMedia(db, ownerId, fileUrl, 'scan', 'fileUrl') : null;
}

/** The record as it stands after an edit, checked as a whole. */
async function applyEdit({ db, clock }: Needs, before: Stored, { fileUrl, ...edit }: Edit): Promise<Stored> {
  const after = { ...before, ...edit, ...nameAfter(before, edit) };
  const problems = credentialProblems(after, clock.today());
  if (problems.length > 0) throw invalidInput(...problems);
  return { ...after, scanId: await scanAfter(db, before, fileUrl) };
}

export function addCredential(services: Needs, ownerId: string, fields: CredentialFields): Promise<string> {
  return inTransaction(services, async (inside) => {
    const { db, clock } = inside;
    await lockRow(db, 'users', ownerId);
    const held = await db
      .selectFrom('credentials')
      .select(({ fn }) => [fn.countAll().as('count'), fn.max('createdAt').as('latest')])
      .where('ownerId', '=', ownerId)
      .executeTakeFirstOrThrow();
    if (Number(held.count) >= MAX_CREDENTIALS) {
      throw new Refusal('conflict', `You can keep ${MAX_CREDENTIALS} credentials. Delete an old one first.`);
    }

    // Never the same twice, since the order of adding settles which of two undated records is the renewal.
    const createdAt = Math.max(clock.now(), Number(held.latest) + 1);
    const blank = { ...BLANK, id: randomUUID(), ownerId, ownerKind: 'user', createdAt } as const;
    await db
      .insertInto('credentials')
      .values(await applyEdit(inside, blank, fields))
      .execute();
    return blank.id;
  });
}

/** Changes a record, then removes the scan that it had if nothing uses that any more. */
async function changeCredential(
  services: Needs,
  ownerId: string,
  id: string,
  change: (inside: Needs, before: Stored) => Promise<unknown>,
): Promise<void> {
  const unused = await inTransaction(services, async (inside) => {
    await lockRow(inside.db, 'users', ownerId);
    const before = await findOwnRow(inside.db, ownerId, id);
    if (!before) throw notFound();
    await change(inside, before);
    return before.scanId ? deleteUnusedScans(inside.db, ownerId, { id: before.scanId }) : [];
  });
  await removeMediaFiles(services, unused);
}

export function editCredential(services: Needs, ownerId: string, id: string, edit: Edit): Promise<void> {
  return changeCredential(services, ownerId, id, async (inside, before) => {
    const after = await applyEdit(inside, before, edit);
    await inside.db.updateTable('credentials').set(after).where('id', '=', id).execute();
  });
}

export function deleteCredential(services: Needs, ownerId: string, id: string): Promise<void> {
  return changeCredential(services, ownerId, id, ({ db }) =>
    db.deleteFrom('credentials').where('id', '=', id).execute(),
  );
}
