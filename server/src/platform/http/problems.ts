import { STATUS_CODES } from 'node:http';
import { PROBLEM_STATUS, type Problem } from '@treejobs/domain/api/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { notFound, Refusal } from './refusal';

/** Fastify and its plugins refuse some requests before a handler sees them. */
function toRefusal({ statusCode = 500, message }: FastifyError): Refusal {
  if (statusCode === 404) return notFound();
  if (statusCode === 413) return new Refusal('too_large', message);
  if (statusCode === 415) return new Refusal('unsupported_media_type', message);
  if (statusCode < 500) return new Refusal('malformed_request', message);
  return new Refusal('server_error', 'Something went wrong at our end. Try again in a moment.');
}

export function sendProblem(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, extras } = error instanceof Refusal ? error : toRefusal(error);
  if (code === 'server_error')
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  if (extras.retryAfterSeconds) reply.header('retry-after', extras.retryAfterSeconds);

  const status = PROBLEM_STATUS[code];
  const problem: Problem = {
    title: STATUS_CODES[status] ?? '',
    status,
    code,
    detail: message,
    errors: extras.errors,
  };
  return reply
    .status(status)
    .header('cache-control', 'no-store')
    .type('application/problem+json')
    .send(problem);
}
