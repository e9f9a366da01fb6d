import { TRAVEL_MILES } from '@treejobs/domain/geo/distance';
import type { KitCategory, ListingMode, PriceUnit } from '@treejobs/domain/listings/kinds';

export interface Filters {
  maxMiles: number;
  category: KitCategory[];
  mode: ListingMode[];
  minPricePence?: number;
  maxPricePence?: number;
  priceUnit: PriceUnit;
}

export const NO_FILTERS: Filters = {
  maxMiles: TRAVEL_MILES.usual,
  category: [],
  mode: [],
  priceUnit: 'total',
};

const hasPrice = (filters: Filters) => (filters.minPricePence ?? filters.maxPricePence) !== undefined;

export function countFilters(filters: Filters): number {
  return [filters.category.length > 0, filters.mode.length > 0, hasPrice(filters)].filter(Boolean).length;
}

/** The unit always has a value, and means nothing without a price. */
export function toQuery(filters: Filters) {
  const { category, mode, priceUnit, ...rest } = filters;
  return { ...rest, category: category.join(), mode: mode.join(), ...(hasPrice(filters) && { priceUnit }) };
}
