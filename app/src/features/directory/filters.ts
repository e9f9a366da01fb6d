import type { TradeRole } from '@treejobs/domain/accounts/roles';
import { TRAVEL_MILES } from '@treejobs/domain/geo/distance';

export type Side = 'workers' | 'businesses';

/** Each side keeps its own, and uses only some. An empty string is no filter. */
export interface Filters {
  maxMiles: number;
  minRating: string;
  tradeRoles: TradeRole[];
  tickets: string[];
  service: string;
}

export const NO_FILTERS: Filters = {
  maxMiles: TRAVEL_MILES.usual,
  minRating: '',
  tradeRoles: [],
  tickets: [],
  service: '',
};

export function toQuery({ minRating, tradeRoles, tickets, service }: Filters) {
  return { minRating, tradeRoles: tradeRoles.join(), tickets: tickets.join(), service };
}

/** Travel isn't counted: it always has a value, and the screen shows it. */
export const countFilters = (filters: Filters) => Object.values(toQuery(filters)).filter(Boolean).length;
