import { setTimeout as pause } from 'node:timers/promises';
import { toFlag } from '../../../platform/database/columns';
import type { Db } from '../../../platform/database/database';
import { inTransaction } from '../../../platform/database/transaction';
import { changedFacts, type Facts } from '../facts';
import { insertSite, lockSite, type Needs, reviseSite } from '../records';
import { type ListedSite, readRow } from './read-row';
import { readSheet, type SheetRow } from './sheet';

type Outcome = 'added' | 'updated' | 'unchanged';

export interface ImportReport extends Record<Outcome, number> {
  problems: { line: number; message: string }[];
  /** Headings that mean nothing here. */
  ignored: string[];
}

/** SQLite has one writer, and a server that is kept waiting tries again every 100 ms. The gap lets it in. */
const BATCH = { rows: 100, gapMs: 110 };
const OPERATOR = { source: 'import', editorId: null } as const;

/** A site that an earlier import made is found even after members have renamed or moved it. */
async function findListed(trx: Db, identity: string): Promise<string> {
  const by = (column: 'importIdentity' | 'identity') =>
    trx.selectFrom('tipSites').select('id').where(column, '=', identity);
  return ((await by('importIdentity').executeTakeFirst()) ?? (await by('identity').executeTakeFirstOrThrow()))
    .id;
}

/** A site that the list hasn't named before keeps whatever the list leaves blank. */
const withoutBlanks = (facts: Partial<Facts>) =>
  Object.fromEntries(Object.entries(facts).filter(([, fact]) => fact));

/** Applies only what the list has changed since it was last imported, so members' corrections stand. */
async function importSite(inside: Needs, { identity, facts, isVerified }: ListedSite): Promise<Outcome> {
  const addedId = await insertSite(inside, OPERATOR, facts, { importIdentity: identity });
  const site = await lockSite(inside.db, addedId ?? (await findListed(inside.db, identity)));
  const last: Partial<Facts> | null = JSON.parse(site.importedFacts ?? 'null');
  const news = last ? changedFacts(last, facts) : withoutBlanks(facts);
  // These are what matched the row, so a site that members have renamed or moved stays as they left it.
  const { name: _name, postcode: _postcode, ...rest } = news;
  const changes = changedFacts(site, site.identity === identity ? news : rest);
  const isRevised = Object.keys(changes).length > 0;
  if (isRevised) await reviseSite(inside, OPERATOR, site, changes);

  // The operator vouches for what the list says, and not for what a member has written since.
  const isAsListed = Object.keys(changedFacts({ ...site, ...changes }, facts)).length === 0;
  const verified = toFlag(isAsListed && (isVerified ?? site.verified === 1));
  await inside.db
    .updateTable('tipSites')
    .set({ verified, importIdentity: identity, importedFacts: JSON.stringify({ ...last, ...facts }) })
    .where('id', '=', site.id)
    .execute();
  if (addedId) return 'added';
  return isRevised || verified !== site.verified ? 'updated' : 'unchanged';
}

async function checkRows({ postcodes }: Needs, rows: SheetRow[]) {
  const sites = new Map<string, ListedSite & { line: number }>();
  const problems: ImportReport['problems'] = [];
  for (const row of rows) {
    try {
      const site = await readRow(postcodes, row);
      const earlier = sites.get(site.identity);
      if (earlier) throw new Error(`This name and postcode are already on line ${earlier.line}.`);
      sites.set(site.identity, { ...site, line: row.line });
    } catch (error) {
      problems.push({ line: row.line, message: (error as Error).message });
    }
  }
  return { sites: [...sites.values()], problems };
}

/** Imports every good row of a CSV file or workbook, and says what is wrong with each of the rest. */
export async function importSites(services: Needs, file: Buffer | string): Promise<ImportReport> {
  const { rows, ignored } = await readSheet(Buffer.from(file));
  const { sites, problems } = await checkRows(services, rows);
  const report = { added: 0, updated: 0, unchanged: 0, problems, ignored };
  for (let start = 0; start < sites.length; start += BATCH.rows) {
    if (start > 0) await pause(BATCH.gapMs);
    await inTransaction(services, async (inside) => {
      for (const site of sites.slice(start, start + BATCH.rows)) report[await importSite(inside, site)]++;
    });
  }
  return report;
}
