import { randomUUID } from 'node:crypto';
import type { Random } from '../demo/random';
import { toSearchRow } from '../features/saved-searches/searches';
import type { Services } from '../services';
import { insertAll, someCredentials, someFilters } from './marketplace';

/** People with made-up searches. One in five is on a plan and holds tickets; `held` is null for the rest. */
export async function addSeekers(
  { db, clock }: Services,
  random: Random,
  count: number,
  searchesEach: number,
) {
  const seekers = Array.from({ length: count }, () => {
    const id = randomUUID();
    const searches = Array.from({ length: searchesEach }, () => ({
      ...someFilters(random),
      name: 'A search',
      frequency: random.pick(['instant', 'daily', 'never'] as const),
    }));
    return { id, searches, held: random.next() < 0.2 ? someCredentials(random, id) : null };
  });

  const createdAt = clock.now();
  const account = {
    passwordHash: '',
    displayName: 'Seeker',
    tradeRoles: '[]',
    termsAcceptedAt: createdAt,
    createdAt,
  };
  const plan = { tier: 'subscriber', source: 'test', period: 'yearly', expiresAt: 2 * createdAt, createdAt };
  await insertAll(
    db,
    'users',
    seekers.map(({ id }) => ({ id, email: `${id}@example.com`, ...account })),
  );
  await insertAll(
    db,
    'entitlements',
    seekers.flatMap(({ id, held }) => (held ? { id, userId: id, ...plan } : [])),
  );
  await insertAll(
    db,
    'credentials',
    seekers.flatMap(({ held }) => held ?? []),
  );
  await insertAll(
    db,
    'notificationChoices',
    seekers.map(({ id }) => ({ userId: id, topic: 'jobAlerts', push: 1, email: 0 })),
  );
  await insertAll(
    db,
    'savedSearches',
    seekers.flatMap(({ id, searches }) =>
      searches.map((search) => toSearchRow({ id, home: null }, search, createdAt)),
    ),
  );
  return seekers;
}
