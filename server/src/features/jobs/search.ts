import type { Page } from '@treejobs/domain/api/paging';
import { credentialType } from '@treejobs/domain/credentials/catalogue';
import { explainGate } from '@treejobs/domain/entitlements/tiers';
import type { Pin } from '@treejobs/domain/geo/contract';
import type { FoundJob, JobFilters, JobSearch } from '@treejobs/domain/jobs/contract';
import { type SqlBool, sql } from 'kysely';
import { invalidInput, Refusal } from '../../platform/http/refusal';
import { nearbyRows, requireOrigin } from '../../platform/nearby/query';
import { countByPin, type Search } from '../../platform/nearby/search';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { cardMarker, FOUND_COLUMNS } from './cards';
import { checkFilters, filterRules } from './filters';
import { IS_PUBLISHED, isCurrent } from './listing';
import { qualifiesWith, readWallets, standingOf, type Wallet, withTicket } from './qualification';

type Needs = Pick<Services, 'db' | 'clock' | 'config'>;

/** Null for a caller who may not see what jobs require. */
export async function walletOf({ db, clock }: Needs, { id, features }: Caller): Promise<Wallet | null> {
  return features.includes('jobDetails') ? (await readWallets(db, [id], clock.today()))(id) : null;
}

export function requireWallet(wallet: Wallet | null): Wallet {
  if (!wallet) throw new Refusal('plan_required', explainGate('jobDetails'));
  return wallet;
}

function isOpenedBy(ticket: string, wallet: Wallet) {
  if (!credentialType(ticket)) {
    throw invalidInput({ field: 'openedBy', message: 'openedBy must be the id of a type in the catalogue.' });
  }
  const [now, then] = [standingOf(wallet), standingOf(withTicket(wallet, ticket))];
  return sql<SqlBool>`${qualifiesWith(then)} and not ${qualifiesWith(now)}`;
}

export function toSearch(
  services: Needs,
  caller: Caller,
  filters: JobFilters & Pick<JobSearch, 'openedBy'>,
  wallet: Wallet | null,
): Search {
  checkFilters(filters);
  if (filters.qualified) requireWallet(wallet);
  return {
    table: 'jobs',
    dateColumn: 'publishedAt',
    isIndexed: IS_PUBLISHED,
    origin: requireOrigin(filters, caller),
    maxMiles: filters.maxMiles,
    filters: [
      ...(filters.openedBy ? [isOpenedBy(filters.openedBy, requireWallet(wallet))] : []),
      ...filterRules(filters, wallet).flatMap((rule) => rule.conditions()),
      isCurrent(services),
    ],
  };
}

export async function searchJobs(services: Needs, caller: Caller, query: JobSearch): Promise<Page<FoundJob>> {
  const { db } = services;
  const wallet = await walletOf(services, caller);
  const search = toSearch(services, caller, query, wallet);
  const { items, nextCursor } = await nearbyRows(db, search, query, FOUND_COLUMNS);
  return { items: items.map(cardMarker(search.origin, wallet)), nextCursor };
}

export async function findPins(services: Needs, caller: Caller, filters: JobFilters): Promise<Pin[]> {
  return countByPin(services.db, toSearch(services, caller, filters, await walletOf(services, caller)));
}
