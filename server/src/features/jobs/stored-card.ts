/**
 * Building and writing out twenty cards was a third of a search. So each job holds its card as JSON, less
 * what depends on the reader, and a page is put together from that text.
 */
import type { Page } from '@treejobs/domain/api/paging';
import type { FoundJob } from '@treejobs/domain/jobs/contract';
import { sql } from 'kysely';
import type { Row } from '../../platform/database/database';
import { WrittenJson } from '../../platform/http/handlers';
import { toCard } from './cards';
import { type Requirements, unmetBy, type Wallet } from './qualification';

/** A change to what this holds needs a migration that rewrites it. */
export function toStoredCard(job: Parameters<typeof toCard>[0]): string {
  const { status: _status, isFull: _isFull, distanceMiles: _miles, ...fixed } = toCard(job, null);
  return JSON.stringify(fixed);
}

export type CardRow = Pick<Row<'jobs'>, 'id' | 'card'> & Requirements;
export const CARD_ROW = sql<CardRow>`card, "requiredCertTypes", "minPublicLiabilityPence"`;

const LISTED = '"status":"published","isFull":false';

/** For listed jobs only. Without a wallet, the cards say nothing of the requirements. */
export function writeCards<Job extends CardRow>(
  { items, nextCursor }: Page<Job>,
  milesTo: (job: Job) => number | null,
  wallet: Wallet | null,
): WrittenJson<Page<FoundJob>> {
  const unmetIn = wallet && unmetBy(wallet);
  const cards = items.map((job) => {
    const unmet = JSON.stringify(unmetIn?.(job) ?? null);
    return `${job.card.slice(0, -1)},${LISTED},"distanceMiles":${milesTo(job)},"unmet":${unmet}}`;
  });
  return new WrittenJson(`{"items":[${cards.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
