import type { Page } from '@treejobs/domain/api/paging';
import { toPin } from '@treejobs/domain/geo/distance';
import type { JobCard } from '@treejobs/domain/jobs/card';
import type { JobFilters, JobPin, JobSearch } from '@treejobs/domain/jobs/contract';
import { comparableBudget } from '@treejobs/domain/jobs/rules';
import { expressionBuilder } from 'kysely';
import type { Tables } from '../../platform/database/database';
import { readCursor, toPage } from '../../platform/http/cursor';
import { invalidInput } from '../../platform/http/refusal';
import { countByPin, findNearby, type Search } from '../../platform/nearby/search';
import { hasEveryWord } from '../../platform/nearby/words';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { cardsById } from './cards';
import { IS_PUBLISHED, isCurrent } from './listing';
import { originOf, pointIn } from './origin';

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
  const origin = originOf(filters, caller);
  if (!origin) {
    throw invalidInput({
      field: 'lat',
      message: 'Add your home postcode to your profile, or share your location, to find jobs near you.',
    });
  }
  // Matching locked text would let a free member read it a word at a time.
  const words = caller.features.includes('jobDetails') ? 'allWords' : 'cardWords';
  return {
    table: 'jobs',
    dateColumn: 'publishedAt',
    isIndexed: IS_PUBLISHED,
    origin,
    maxMiles: filters.maxMiles,
    filters: [
      ...choiceFilters(filters),
      ...budgetFilters(filters),
      ...hasEveryWord('jobs', words, filters.q ?? ''),
      isCurrent(services),
    ],
  };
}

export async function searchJobs(services: Needs, caller: Caller, query: JobSearch): Promise<Page<JobCard>> {
  const pin = pointIn(query, 'pinLat', 'pinLng');
  const search = { ...toSearch(services, caller, query), pin: pin && toPin(pin) };
  const paging = { after: readCursor(query.cursor), count: query.limit + 1 };
  const found = await findNearby(services.db, search, query.sort, paging);

  const { items, nextCursor } = toPage(found, query.limit, ({ value }) => value);
  const ids = items.map(({ id }) => id);
  const cards = await cardsById(services.db, ids, search.origin);
  return { items: ids.flatMap((id) => cards.get(id) ?? []), nextCursor };
}

export function findPins(services: Needs, caller: Caller, filters: JobFilters): Promise<JobPin[]> {
  return countByPin(services.db, toSearch(services, caller, filters));
}
