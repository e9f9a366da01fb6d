import type { Page } from '@treejobs/domain/api/paging';
import type { Pin } from '@treejobs/domain/geo/contract';
import type { JobCard } from '@treejobs/domain/jobs/card';
import type { JobFilters, JobSearch } from '@treejobs/domain/jobs/contract';
import { comparableBudget } from '@treejobs/domain/jobs/rules';
import { expressionBuilder } from 'kysely';
import type { Tables } from '../../platform/database/database';
import { invalidInput } from '../../platform/http/refusal';
import { nearbyPage, requireOrigin } from '../../platform/nearby/query';
import { countByPin, type Search } from '../../platform/nearby/search';
import { hasEveryWord } from '../../platform/nearby/words';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { cardsById } from './cards';
import { IS_PUBLISHED, isCurrent } from './listing';

type Needs = Pick<Services, 'db' | 'clock' | 'config'>;

const job = expressionBuilder<Tables, 'jobs'>();

function choiceFilters(filters: JobFilters) {
  return (['sector', 'jobType', 'employmentType', 'experience'] as const).flatMap((column) => {
    const chosen = filters[column];
    return chosen?.length ? [job(column, 'in', chosen)] : [];
  });
}

function budgetFilters({ minBudgetPence: min, maxBudgetPence: max, budgetUnit }: JobFilters) {
  if (min === undefined && max === undefined) return [];
  if (min !== undefined && max !== undefined && min > max) {
    throw invalidInput({ field: 'maxBudgetPence', message: "The highest budget can't be below the lowest." });
  }
  const lowest = comparableBudget(min ?? 0, budgetUnit);
  return [
    job('comparableUnit', '=', lowest.unit),
    job('comparablePence', '>=', lowest.pence),
    ...(max === undefined ? [] : [job('comparablePence', '<=', comparableBudget(max, budgetUnit).pence)]),
  ];
}

function toSearch(services: Needs, caller: Caller, filters: JobFilters): Search {
  // Matching locked text would let a free member read it a word at a time.
  const words = caller.features.includes('jobDetails') ? 'allWords' : 'cardWords';
  return {
    table: 'jobs',
    dateColumn: 'publishedAt',
    isIndexed: IS_PUBLISHED,
    origin: requireOrigin(filters, caller),
    maxMiles: filters.maxMiles,
    filters: [
      ...choiceFilters(filters),
      ...budgetFilters(filters),
      ...hasEveryWord('jobs', words, filters.q ?? ''),
      isCurrent(services),
    ],
  };
}

export function searchJobs(services: Needs, caller: Caller, query: JobSearch): Promise<Page<JobCard>> {
  const search = toSearch(services, caller, query);
  return nearbyPage(services.db, search, query, (ids) => cardsById(services.db, ids, search.origin));
}

export function findPins(services: Needs, caller: Caller, filters: JobFilters): Promise<Pin[]> {
  return countByPin(services.db, toSearch(services, caller, filters));
}
