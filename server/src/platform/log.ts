import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';

/**
 * URLs hold invitation codes, postcodes and positions, and drivers hang query values on their errors,
 * so a log line keeps only the route's pattern and the error's own description.
 */
export function createLog(destination: DestinationStream): Logger {
  const serializers = {
    err: ({ name, code, message, stack }: NodeJS.ErrnoException) => ({ name, code, message, stack }),
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions?.url }),
  };
  return pino({ level: 'warn', serializers, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
