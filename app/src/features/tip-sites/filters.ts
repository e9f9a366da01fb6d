import { TRAVEL_MILES } from '@treejobs/domain/geo/distance';
import type { TipMaterial } from '@treejobs/domain/tip-sites/materials';

export interface Filters {
  maxMiles: number;
  accepts: TipMaterial[];
}

export const NO_FILTERS: Filters = { maxMiles: TRAVEL_MILES.usual, accepts: [] };

export const toQuery = ({ maxMiles, accepts }: Filters) => ({ maxMiles, accepts: accepts.join() });
