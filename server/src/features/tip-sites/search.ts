import type { Point } from '@treejobs/domain/geo/distance';
import type { TipSiteFilters } from '@treejobs/domain/tip-sites/contract';
import { expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Tables } from '../../platform/database/database';
import type { Search } from '../../platform/nearby/search';
import { hasEveryWord } from '../../platform/nearby/words';

const site = expressionBuilder<Tables, 'tipSites'>();

/** The condition of both search indexes. */
export const IS_SHOWN = sql<SqlBool>`"isTakenDown" = 0`;

export function siteSearch(origin: Point, { maxMiles, accepts = [], q = '' }: TipSiteFilters): Search {
  return {
    table: 'tipSites',
    dateColumn: 'createdAt',
    isIndexed: IS_SHOWN,
    origin,
    maxMiles,
    filters: [
      ...accepts.map((id) => site('accepts', 'like', `%"${id}"%`)),
      ...hasEveryWord('tipSites', 'words', q),
    ],
  };
}
