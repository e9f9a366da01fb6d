import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { buffer } from 'node:stream/consumers';

interface Options {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
}

/** Unlike `fetch`, sends the path and Host header as given, and leaves the answer compressed. */
export async function rawHttp(origin: string, path: string, { body, ...options }: Options = {}) {
  const sent = request(origin, { path, agent: false, ...options }).end(body);
  const [response] = (await once(sent, 'response')) as [IncomingMessage];
  const bytes = await buffer(response);
  return { status: response.statusCode, headers: response.headers, bytes, text: bytes.toString() };
}
