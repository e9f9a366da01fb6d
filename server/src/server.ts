import { randomBytes } from 'node:crypto';
import Fastify from 'fastify';
import { pino } from 'pino';
import { mountApi } from './api';
import { createSessions } from './features/accounts/sessions';
import { openPostcodes } from './features/postcodes/store';
import type { Clock } from './platform/clock';
import type { Config } from './platform/config';
import { openDatabase } from './platform/database/database';
import { sendProblem } from './platform/http/problems';
import type { Services } from './services';

export async function startServer(config: Config, clock: Clock) {
  const log = pino({ level: 'error' });
  const db = await openDatabase(config, log);
  const sessions = await createSessions(randomBytes(32), clock);
  const services: Services = { config, clock, log, db, sessions, postcodes: await openPostcodes(config) };
  const app = Fastify();
  app.setErrorHandler(sendProblem);
  app.addHook(
    'onError',
    async (_q, _r, error) => void (error.constructor.name === 'Refusal' || console.error(error)),
  ); // UNWRITTEN
  await mountApi(app, services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    services,
    async stop() {
      await app.close();
      await db.destroy();
    },
  };
}
