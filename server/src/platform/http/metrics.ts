import { createHash, timingSafeEqual } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../services';
import { spaceIn } from '../disk';
import { LANES } from '../tasks/queue';
import { notFound } from './refusal';
import { routeOf } from './request-log';

const BUCKET_SECONDS = [0.005, 0.02, 0.05, 0.1, 0.25, 1, 5];

const hash = (text = '') => createHash('sha256').update(text).digest();

function countTasks({ db, clock }: Services) {
  return db
    .selectFrom('tasks')
    .select(({ fn }) => [
      'lane',
      fn.countAll<number>().filterWhere('runAt', '<=', clock.now()).as('due'),
      fn.countAll<number>().filterWhere('attempts', '>', 0).as('retrying'),
    ])
    .where('claimedBy', 'is', null)
    .groupBy('lane')
    .execute();
}

async function startMeasuring(app: FastifyInstance, services: Services) {
  const { collectDefaultMetrics, Gauge, Histogram, Registry } = await import('prom-client');
  const registry = new Registry();
  const about = (name: string, help: string, ...labelNames: string[]) => ({
    name: `treejobs_${name}`,
    help,
    labelNames,
    registers: [registry],
  });
  collectDefaultMetrics({ register: registry });

  const requests = new Histogram({
    ...about('request_duration_seconds', 'Time taken to answer', 'method', 'route', 'status'),
    buckets: BUCKET_SECONDS,
  });
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    requests.observe({ method: request.method, route: routeOf(request), status }, elapsedTime / 1000);
    done();
  });

  const sockets = new Gauge(about('sockets', 'Signed-in sockets on this server'));
  const servers = new Gauge(about('servers', 'Servers that this one knows of, itself included'));
  const freeBytes = new Gauge(about('disk_free_bytes', "Room left on the data folder's volume"));
  const databaseUp = new Gauge(about('database_up', 'Whether the database answered this scrape'));
  const tasks = new Gauge(about('tasks', 'Tasks that are waiting, on all servers', 'lane', 'state'));

  return async () => {
    const census = services.peers.census();
    sockets.set(census.sockets);
    servers.set(census.servers);
    freeBytes.set((await spaceIn(services.config.dataDir)).freeBytes);
    // The rest are wanted most of all while the database is down.
    const counts = await countTasks(services).catch(() => undefined);
    databaseUp.set(counts ? 1 : 0);
    for (const lane of counts ? LANES : []) {
      const row = counts?.find((counted) => counted.lane === lane);
      for (const state of ['due', 'retrying'] as const) tasks.set({ lane, state }, row?.[state] ?? 0);
    }
    return { contentType: registry.contentType, text: await registry.metrics() };
  };
}

/** For Prometheus. To anyone without the token, and when none is set, there is no such page. */
export async function mountMetrics(app: FastifyInstance, services: Services): Promise<void> {
  const { metricsToken } = services.config.running;
  const scrape = metricsToken && (await startMeasuring(app, services));
  const expected = hash(`Bearer ${metricsToken}`);

  app.get('/metrics', async ({ headers }, reply) => {
    if (!scrape || !timingSafeEqual(hash(headers.authorization), expected)) throw notFound();
    const { contentType, text } = await scrape();
    return reply.type(contentType).header('cache-control', 'no-store').send(text);
  });
}
