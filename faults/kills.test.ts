import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createRandom } from '../server/src/demo/random';
import { copiesKept, copiesSent, messagesOf, tally } from './support/audit';
import { openApp } from './support/device';
import { percentile, report, secondsFor } from './support/figures';
import { startLoad } from './support/load';
import { addCrews } from './support/people';
import { startProxy } from './support/proxy';
import { serverProcess } from './support/server-process';
import { prepareSite, startPostgres } from './support/site';

const KILLS = 20;
const CREWS = 6;
/** In this many crews Bob never opens the app, so every message to him must be pushed. */
const CREWS_WITH_BOB_AWAY = 3;

/** Starts the servers together on an empty database, and puts them under load. */
async function openForBusiness(serverCount: number, databaseUrl?: string) {
  const site = await prepareSite({ databaseUrl });
  const settings = { ...site.settings, TREEJOBS_DRAIN_SECONDS: '1' };
  const servers = Array.from({ length: serverCount }, () => serverProcess(settings));
  await Promise.all(servers.map((server) => server.start()));
  const proxy = await startProxy(servers);
  const crews = await addCrews(site, proxy.url, CREWS);
  const apps = crews.map(({ ann, bob, thread }, index) =>
    (index < CREWS_WITH_BOB_AWAY ? [ann] : [ann, bob]).map((person) => openApp(proxy, person, thread.id)),
  );
  const load = startLoad(proxy.url, crews);
  const random = createRandom(8);

  async function kill(times: number) {
    for (let time = 0; time < times; time++) {
      // By requests and not by time, so that a slow machine is killed just as busy.
      const target = (load.outcomes.ok ?? 0) + random.between(50, 200);
      await expect.poll(() => load.outcomes.ok, { interval: 10 }).toBeGreaterThan(target);
      const victim = random.pick(servers);
      await victim.signal('SIGKILL');
      await victim.start();
    }
  }

  /** Stops the load, and checks that nothing was lost or doubled. */
  async function audit(heading: string) {
    await load.stop();
    const sent = () =>
      tally(load.records.map((record, index) => copiesSent(site, record, index < CREWS_WITH_BOB_AWAY)));
    await expect.poll(sent).toMatchObject([{ lost: 0 }, { lost: 0 }]);
    const kept = tally(await Promise.all(load.records.map((record) => copiesKept(proxy.url, record))));
    report(heading, [...kept, ...sent()]);
    report('Requests', [load.outcomes]);

    for (const row of [...kept, ...sent()]) expect(row.owed).toBeGreaterThan(0);
    for (const row of kept) expect(row).toMatchObject({ lost: 0, doubled: 0 });
    for (const outcome of Object.keys(load.outcomes))
      expect(['ok', 'unreachable', 'busy']).toContain(outcome);
    for (const [index, crew] of crews.entries()) {
      const stored = await messagesOf(crew);
      for (const app of apps[index]) await expect.poll(app.shown).toEqual(stored);
    }
    for (const { log } of servers)
      expect(log).not.toMatch(/Gate code|@example\.com|"Crashed"|Request failed/);
  }

  return { servers, proxy, load, kill, audit, crossings: () => apps.flat().flatMap((app) => app.crossings) };
}

test('two servers on PostgreSQL lose nothing to a rolling restart, 20 kills and a database crash', async () => {
  const postgres = await startPostgres();
  const { servers, proxy, load, kill, audit, crossings } = await openForBusiness(2, postgres.url);

  for (const server of servers) {
    await expect.poll(proxy.isAllReady).toBe(true);
    expect(await server.signal('SIGTERM')).toBe(0);
    await server.start();
  }
  expect(load.outcomes).toEqual({ ok: expect.any(Number) });
  report('A rolling restart', [load.outcomes]);

  await kill(KILLS / 2);
  await postgres.crash();
  await sleep(3000);
  await postgres.start();
  const secondsToReady = await secondsFor(() => expect.poll(proxy.isAllReady).toBe(true));
  expect(load.outcomes.busy).toBeGreaterThan(0);

  const crossedBefore = crossings().length;
  await expect.poll(() => crossings().length).toBeGreaterThan(crossedBefore);
  await kill(KILLS / 2);

  await audit(`Two servers on PostgreSQL, ${KILLS} kills and a database crash`);
  report('Between servers', {
    'Live messages that crossed': crossings().length,
    'Median ms from saving to the socket': percentile(crossings(), 0.5),
    '99th percentile': percentile(crossings(), 0.99),
    'Seconds until both were ready after the database': secondsToReady,
  });
});

test('one server on SQLite loses nothing to 20 kills', async () => {
  const { kill, audit } = await openForBusiness(1);
  await kill(KILLS);
  await audit(`One server on SQLite, ${KILLS} kills`);
});

test('four processes that start together on a new SQLite file all come up, with one key', async () => {
  const { settings } = await prepareSite();
  const servers = [1, 2, 3, 4].map(() => serverProcess(settings));
  await Promise.all(servers.map((server) => server.start()));
  const [{ ann }] = await addCrews({ settings }, servers[0].url, 1);
  for (const { url } of servers) {
    const answer = await fetch(`${url}/api/v1/me`, { headers: { authorization: `Bearer ${ann.token}` } });
    expect(answer.status).toBe(200);
  }
});
