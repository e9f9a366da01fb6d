import type { FastifyInstance } from 'fastify';
import { Refusal } from './refusal';

/** Far past any real request, and far short of what would overflow the stack during validation. */
const DEEPEST = 32;

/** Reads the text, so that a megabyte of brackets is refused before anything is built from it. */
function isTooDeep(json: string): boolean {
  let depth = 0;
  let isInText = false;
  for (let at = 0; at < json.length && depth <= DEEPEST; at++) {
    const character = json[at];
    if (character === '\\') at++;
    else if (character === '"') isInText = !isInText;
    else if (isInText) continue;
    else if (character === '[' || character === '{') depth++;
    else if (character === ']' || character === '}') depth--;
  }
  return depth > DEEPEST;
}

/** Many clients label every request as JSON, even one with nothing in it. */
export function acceptJsonOrNothing(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else if (isTooDeep(body))
      done(new Refusal('malformed_request', `JSON may be nested ${DEEPEST} deep at most.`));
    else parse(request, body, done);
  });
}
