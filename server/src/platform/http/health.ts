import type { FastifyInstance, FastifyReply } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../../services';
import { Refusal } from './refusal';

export const HEALTH_PATHS = ['/healthz', '/readyz'];

export function mountHealth(app: FastifyInstance, { db, log, peers }: Services) {
  let isStopping = false;

  async function checkDatabase(reply: FastifyReply) {
    await sql`select 1`.execute(db).catch((error: unknown) => {
      log.error({ err: error }, 'Health check failed');
      throw new Refusal('busy', "The database can't be reached.");
    });
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  }

  app.get('/healthz', (_request, reply) => checkDatabase(reply));
  app.get('/readyz', (_request, reply) => {
    if (isStopping) throw new Refusal('busy', 'The server is stopping.');
    if (peers.isCutOff()) throw new Refusal('busy', "The database can't be reached for live events.");
    return checkDatabase(reply);
  });

  return {
    markStopping() {
      isStopping = true;
    },
  };
}
