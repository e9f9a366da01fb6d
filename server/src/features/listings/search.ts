import type { Point } from '@treejobs/domain/geo/distance';
import type { ListingFilters } from '@treejobs/domain/listings/contract';
import { expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Tables } from '../../platform/database/database';
import { invalidInput } from '../../platform/http/refusal';
import type { Search } from '../../platform/nearby/search';
import { hasEveryWord } from '../../platform/nearby/words';
import { blockedWith } from '../moderation/blocks';

const listing = expressionBuilder<Tables, 'listings'>();

/** A unit matches only itself: kit that is hired by the week can't be had for a day at a share of the price. */
function priceFilters({ minPricePence: min, maxPricePence: max, priceUnit }: ListingFilters) {
  if (min !== undefined && max !== undefined && min > max) {
    throw invalidInput({ field: 'maxPricePence', message: "The highest price can't be below the lowest." });
  }
  return [
    ...(priceUnit ? [listing('priceUnit', '=', priceUnit)] : []),
    ...(min === undefined ? [] : [listing('pricePence', '>=', min)]),
    ...(max === undefined ? [] : [listing('pricePence', '<=', max)]),
  ];
}

export function listingSearch(readerId: string, origin: Point, filters: ListingFilters): Search {
  const { category, mode, maxMiles, q = '' } = filters;
  return {
    table: 'listings',
    dateColumn: 'listedAt',
    isIndexed: sql`status = 'active'`,
    origin,
    maxMiles,
    filters: [
      ...(category?.length ? [listing('category', 'in', category)] : []),
      ...(mode?.length ? [listing('mode', 'in', mode)] : []),
      ...priceFilters(filters),
      ...hasEveryWord('listings', 'words', q),
      // By id, since the indexes hold that and not the owner.
      sql<SqlBool>`listings.id not in (select hidden.id from listings as hidden where hidden."ownerId" in ${blockedWith(readerId)})`,
    ],
  };
}
