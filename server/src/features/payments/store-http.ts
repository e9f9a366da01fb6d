import { NotGenuine, PROVIDER_TIMEOUT_MS } from './provider';

export class StoreError extends Error {
  constructor(
    readonly status: number,
    url: string,
  ) {
    // The rest of the address may hold a purchase token.
    super(`${new URL(url).host} answered ${status}`);
  }
}

/** A GET, or a POST of a form or of JSON. */
export async function askStore<Answer>(url: string, token?: string, body?: object): Promise<Answer> {
  const isJson = body && !(body instanceof URLSearchParams);
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : (body as URLSearchParams | undefined),
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) throw new StoreError(response.status, url);
  return JSON.parse(text || '{}');
}

/** The body of a notification. */
export function readJson<Body>(body: Buffer): Body {
  try {
    return Object(JSON.parse(body.toString()));
  } catch (cause) {
    throw new NotGenuine('This is not JSON', { cause });
  }
}
