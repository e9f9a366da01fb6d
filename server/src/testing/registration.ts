import { randomUUID } from 'node:crypto';
import type { TestServer } from './test-server';

export const PASSWORD = 'oak ash and thorn';

export const freshEmail = () => `${randomUUID()}@example.com`;

/** The code in the latest email to this address, if it has one. */
export async function latestCode(server: TestServer, email: string): Promise<string | undefined> {
  return (await server.mailTo(email)).at(-1)?.text.match(/\b\d{6}\b/)?.[0];
}

export async function startRegistering(server: TestServer, email = freshEmail(), password = PASSWORD) {
  const body = { email, password, acceptTerms: true };
  const { challengeId } = await server.client()('POST /auth/register', { body });
  return { email, challengeId, code: await latestCode(server, email) };
}

/** A member who came in by the front door, and so has a password. */
export async function register(server: TestServer) {
  const { email, challengeId, code = '' } = await startRegistering(server);
  const { token } = await server.client()('POST /auth/verify', { body: { challengeId, code } });
  return { email, token, api: server.client(token) };
}
