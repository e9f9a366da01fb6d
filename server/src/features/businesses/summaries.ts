import type { BusinessSummary } from '@treejobs/domain/businesses/contract';
import type { Db, Row } from '../../platform/database/database';
import { photoUrl } from '../media/attach';
import { servicesOf } from './columns';

const COLUMNS = ['id', 'name', 'logoId', 'cardSlug', 'areaText', 'services', 'district'] as const;

export function toSummary(row: Pick<Row<'businesses'>, (typeof COLUMNS)[number]>): BusinessSummary {
  const { id, name, cardSlug, areaText, district } = row;
  return { id, name, cardSlug, areaText, district, logoUrl: photoUrl(row.logoId), services: servicesOf(row) };
}

export async function businessSummaries(db: Db, ids: string[]): Promise<Map<string, BusinessSummary>> {
  if (ids.length === 0) return new Map();
  const rows = await db.selectFrom('businesses').select(COLUMNS).where('id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, toSummary(row)]));
}
