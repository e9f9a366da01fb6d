import { type FastifyInstance, type FastifyRequest, LogController } from 'fastify';
import type { Logger } from 'pino';
import { HEALTH_PATHS } from './health';

/** Fastify's own lines, less those that would quote a URL. */
export class PatternsOnly extends LogController {
  override incomingRequest() {}
  override requestCompleted() {}
  override routeNotFound() {}

  override replyAlreadySent(_error: unknown, request: FastifyRequest) {
    request.log.warn({ req: request }, 'A request was answered twice');
  }
  override headersAlreadySent(error: unknown, request: FastifyRequest) {
    this.replyAlreadySent(error, request);
  }
}

export const routeOf = (request: FastifyRequest) => request.routeOptions.url ?? 'unknown';

export function logRequests(app: FastifyInstance, log: Logger): void {
  if (!log.isLevelEnabled('info')) return;
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const route = routeOf(request);
    const ms = Math.round(elapsedTime * 10) / 10;
    if (!HEALTH_PATHS.includes(route)) log.info({ method: request.method, route, status, ms }, 'Request');
    done();
  });
}
