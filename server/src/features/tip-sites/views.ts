import { distanceMiles, type Point } from '@treejobs/domain/geo/distance';
import type { TipSite } from '@treejobs/domain/tip-sites/contract';
import { toIso } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/refusal';
import { materialsIn } from './facts';

export async function sitesById(db: Db, ids: string[], origin: Point | null): Promise<Map<string, TipSite>> {
  if (ids.length === 0) return new Map();
  const sites = await db
    .selectFrom('tipSites')
    .select(['id', 'name', 'address', 'postcode', 'district', 'lat', 'lng'])
    .select(['accepts', 'notes', 'fee', 'addedBy', 'verified'])
    .where('id', 'in', ids)
    .where('isTakenDown', '=', 0)
    .execute();
  const latest = await db
    .selectFrom('tipSiteConfirmations')
    .select(({ fn }) => ['siteId', 'state', fn.max('createdAt').as('at')])
    .where('siteId', 'in', ids)
    .groupBy(['siteId', 'state'])
    .orderBy('at', 'desc')
    .orderBy('state')
    .execute();

  const toSite = (site: (typeof sites)[number]): TipSite => ({
    ...site,
    accepts: materialsIn(site.accepts),
    verified: site.verified === 1,
    distanceMiles: origin && distanceMiles(origin, site),
    confirmations: latest.flatMap(({ siteId, state, at }) =>
      siteId === site.id ? { state, at: toIso(at) } : [],
    ),
  });
  return new Map(sites.map((site) => [site.id, toSite(site)]));
}

export async function viewSite(db: Db, id: string, origin: Point | null): Promise<TipSite> {
  const site = (await sitesById(db, [id], origin)).get(id);
  if (!site) throw notFound();
  return site;
}
