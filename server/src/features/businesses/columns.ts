import { type SqlBool, sql } from 'kysely';
import type { Row } from '../../platform/database/database';
import { toSearchText, toSignature } from '../../platform/nearby/words';

/** The condition of both search indexes. */
export const HAS_POSITION = sql<SqlBool>`band is not null`;

export const servicesOf = (business: { services: string }): string[] => JSON.parse(business.services);

export function searchColumns(card: Pick<Row<'businesses'>, 'name' | 'services' | 'areaText' | 'district'>) {
  const words = toSearchText([card.name, ...servicesOf(card), card.areaText, card.district].join(' '));
  return { words, ...toSignature(words) };
}
