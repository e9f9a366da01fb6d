import type { Writable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import pg from 'pg';
import { type DestinationStream, type Level, type Logger, pino } from 'pino';

const FLUSH_MS = 100;
const MAX_CAUSES = 3;

/** From the first quotation mark to the last, since a quoted value may hold quotation marks itself. */
const QUOTED = /(?<!\w)["'`].*["'`]/s;
const URL_OR_EMAIL = /(?<!\S)\S*(:\/\/|@)\S+/g;
const MAX_MESSAGE_CHARACTERS = 2000;
/** PostgreSQL's classes of error that are about the connection, the server or the SQL, and quote no values. */
const VALUELESS_STATES = /^(08|25|28|3D|40|42|53|57)/;

function describe(error: NodeJS.ErrnoException): object {
  if (error instanceof pg.DatabaseError) {
    const { code = '', message, table, column, constraint, routine } = error;
    return { message: VALUELESS_STATES.test(code) ? message : undefined, table, column, constraint, routine };
  }
  const unquoted = error.message.replace(QUOTED, '[quoted]').slice(0, MAX_MESSAGE_CHARACTERS);
  return { message: unquoted.replace(URL_OR_EMAIL, '[address]') };
}

/** Drivers and parsers quote the values that they choke on, and hang more of them on the error. */
function withoutValues(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { name: typeof error };
  const { name, code, message, stack = '', cause } = error as NodeJS.ErrnoException;
  return {
    name,
    code,
    ...describe(error),
    stack: stack
      .replace(message, '')
      .match(/^ {4}at .*/gm)
      ?.join('\n'),
    cause: cause && depth < MAX_CAUSES ? withoutValues(cause, depth + 1) : undefined,
  };
}

/** URLs hold invitation codes, postcodes and positions, so a request is known only by its route's pattern. */
export function createLog(destination: DestinationStream, level: Level = 'warn'): Logger {
  const serializers = {
    err: (error: unknown) => withoutValues(error),
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions?.url }),
  };
  return pino({ level, serializers, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}

/** One write for many lines. Lines that can't be written, as on a full disk, are dropped. */
export function batched(stream: Writable): DestinationStream {
  let lines = '';
  function flush(): void {
    if (lines) stream.write(lines);
    lines = '';
  }
  stream.on('error', () => undefined);
  process.on('exit', flush);
  return {
    write(line) {
      if (!lines) setTimeout(flush, FLUSH_MS).unref();
      lines += line;
    },
  };
}
