import { randomUUID } from 'node:crypto';
import { newPushToken } from './expo-mock';
import type { Member } from './members';
import type { TestServer } from './test-server';

/** Gives a member's session a phone, and answers its token for `server.pushesTo`. */
export async function addPhone({ services }: TestServer, { token }: Pick<Member, 'token'>) {
  const address = newPushToken();
  const sessionId = (await services.sessions.verify(token)) ?? '';
  await services.db
    .insertInto('pushDevices')
    .values({ id: randomUUID(), sessionId, address, createdAt: services.clock.now() })
    .execute();
  return address;
}
