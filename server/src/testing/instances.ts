import { type Kysely, sql } from 'kysely';
import { expect } from 'vitest';
import type { Member } from './members';
import { startTestServer, type TestServer } from './test-server';

export const eventually = <Value>(read: () => Value) => expect.poll(read, { interval: 10, timeout: 20_000 });

/** Another server on the same database and data folder, once the two know of each other. */
export async function startSibling(first: TestServer): Promise<TestServer> {
  const { databaseUrl, dataDir } = first.services.config;
  const sibling = await startTestServer({ databaseUrl, dataDir });
  await eventually(() => sibling.services.peers.census().servers).toBeGreaterThan(1);
  return sibling;
}

/** The same person and session, calling another server. */
export const at = (server: TestServer, member: Member): Member => ({
  ...member,
  api: server.client(member.token),
});

/** Has PostgreSQL drop the connection that a server listens on. */
export async function cutLine<Tables>(db: Kysely<Tables>, serverName: string): Promise<void> {
  await sql`select pg_terminate_backend(pid) from pg_stat_activity where application_name = ${serverName}`.execute(
    db,
  );
}
