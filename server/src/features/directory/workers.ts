import type { Page } from '@treejobs/domain/api/paging';
import type { Credential } from '@treejobs/domain/credentials/contract';
import { QUALIFICATIONS } from '@treejobs/domain/credentials/names';
import type { ListedWorker, WorkerSearch } from '@treejobs/domain/directory/contract';
import { distanceMiles, type Point } from '@treejobs/domain/geo/distance';
import { type SqlBool, sql } from 'kysely';
import { nearbyPage, requireOrigin } from '../../platform/nearby/query';
import type { Search } from '../../platform/nearby/search';
import { hasEveryWord } from '../../platform/nearby/words';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { peopleById } from '../accounts/people';
import { credentialsOf } from '../credentials/queries';
import { isNotBlockedWith, isNotBlockedWithBusiness } from '../moderation/blocks';
import { isRatedAtLeast, ratingSummaries, UNRATED } from '../ratings/summaries';
import { toRoleBits } from './entries';
import { isShown } from './listing';
import { holdsEveryTicket } from './tickets';

type Needs = Pick<Services, 'db' | 'clock' | 'config'>;

/** In the catalogue's order, which puts the chainsaw tickets first. */
function heldTypes(credentials: Credential[]): string[] {
  const inDate = new Set(credentials.flatMap(({ type, status }) => (status === 'expired' ? [] : type)));
  return QUALIFICATIONS.flatMap(({ id }) => (inDate.has(id) ? id : []));
}

async function workersById({ db, clock }: Needs, ids: string[], origin: Point) {
  const workers = new Map<string, ListedWorker>();
  if (ids.length === 0) return workers;
  const [entries, people, ratings, credentials] = await Promise.all([
    db.selectFrom('directoryEntries').select(['id', 'lat', 'lng']).where('id', 'in', ids).execute(),
    peopleById(db, ids),
    ratingSummaries(db, ids),
    credentialsOf(db, ids, clock.today()),
  ]);
  for (const { id, ...centre } of entries) {
    const person = people.get(id);
    if (!person) continue;
    workers.set(id, {
      ...person,
      distanceMiles: distanceMiles(origin, centre),
      rating: ratings.get(id) ?? UNRATED,
      heldTypes: heldTypes(credentials.get(id) ?? []),
    });
  }
  return workers;
}

export function searchWorkers(
  services: Needs,
  caller: Caller,
  query: WorkerSearch,
): Promise<Page<ListedWorker>> {
  const { tradeRoles = [], tickets = '', q = '', minRating, maxMiles } = query;
  const id = sql.ref<string>('directoryEntries.id');
  const search: Search = {
    table: 'directoryEntries',
    dateColumn: 'listedAt',
    isIndexed: sql`true`,
    origin: requireOrigin(query, caller),
    maxMiles,
    filters: [
      ...(tradeRoles.length > 0 ? [sql<SqlBool>`("roleBits" & ${toRoleBits(tradeRoles)}) > 0`] : []),
      ...hasEveryWord('directoryEntries', 'words', q),
      ...holdsEveryTicket(tickets, services.clock.today()),
      ...(minRating ? [isRatedAtLeast(id, minRating)] : []),
      isNotBlockedWith(caller.id, id),
      ...(caller.business ? [isNotBlockedWithBusiness(caller.business.id, id)] : []),
      isShown(services),
    ],
  };
  return nearbyPage(services.db, search, { ...query, sort: 'nearest' }, (ids) =>
    workersById(services, ids, search.origin),
  );
}
