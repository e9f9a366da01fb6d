import { credentialType } from '@treejobs/domain/credentials/catalogue';
import { explainGate } from '@treejobs/domain/entitlements/tiers';
import type { Pin } from '@treejobs/domain/geo/contract';
import type { JobFilters, JobSearch } from '@treejobs/domain/jobs/contract';
import { type SqlBool, sql } from 'kysely';
import { readTogether } from '../../platform/database/read-together';
import { template } from '../../platform/database/template';
import { invalidInput, Refusal } from '../../platform/http/refusal';
import { nearbyRows, requireOrigin } from '../../platform/nearby/query';
import { countByPin, milesTo, type Search } from '../../platform/nearby/search';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { businessesBlockedWith } from '../moderation/blocks';
import { checkFilters, filterRules } from './filters';
import { IS_PUBLISHED, isCurrent } from './listing';
import { qualifiesWith, readWallets, standingOf, type Wallet, withTicket } from './qualification';
import { CARD_ROW, writeCards } from './stored-card';

type Needs = Pick<Services, 'db' | 'clock' | 'config'>;

const walletByPerson = readTogether(
  ({ db, clock }: Needs, userIds) => readWallets(db, userIds, clock.today()),
  // The gate has already brought these requests together.
  process.nextTick,
);

/** Null for a caller who may not see what jobs require. */
export async function walletOf(services: Needs, { id, features }: Caller): Promise<Wallet | null> {
  return features.includes('jobDetails') ? walletByPerson(services, id) : null;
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

const isUnblocked = template(
  (_, { userId }: { userId: string }) => sql<SqlBool>`"businessId" not in ${businessesBlockedWith(userId)}`,
);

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
      ...(caller.hasBlocks ? [isUnblocked(services, { userId: caller.id })] : []),
      isCurrent(services),
    ],
  };
}

export async function searchJobs(services: Needs, caller: Caller, query: JobSearch) {
  const wallet = await walletOf(services, caller);
  const page = await nearbyRows(services.db, toSearch(services, caller, query, wallet), query, CARD_ROW);
  return writeCards(page, milesTo, wallet);
}

export async function findPins(services: Needs, caller: Caller, filters: JobFilters): Promise<Pin[]> {
  return countByPin(services.db, toSearch(services, caller, filters, await walletOf(services, caller)));
}
