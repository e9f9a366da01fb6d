import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CLOSE_CODES, HEARTBEAT_MS, LIVE_PATH } from '@treejobs/domain/messages/frames';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { inTransaction } from '../../platform/database/transaction';
import { serverForTest } from '../../testing/fixtures';
import { applyTo, move, postJob } from '../../testing/jobs';
import { addOwner, addSubscriber, addTeamMember } from '../../testing/members';
import { addPair, goOnline, markRead, openSocket, openThread, say, viewThread } from '../../testing/messages';
import { addPhone } from '../../testing/push';
import { rawHttp } from '../../testing/raw-http';
import { refusalOf, serverForFile } from '../../testing/test-server';

const server = serverForFile();

const eventually = <Value>(read: () => Value) => expect.poll(read, { interval: 10, timeout: 10_000 });

/** Events arrive in order, so once a marker has, anything sent before it would have too. */
async function settle(device, userId: string) {
  const before = device.heard('heartbeat').length;
  server.services.live.publish(server.services.db, [userId], { type: 'heartbeat' });
  await eventually(() => device.heard('heartbeat').length).toBeGreaterThan(before);
}

test('a message and a read mark reach every device, and whoever is online gets no push', async () => {
  const { ann, bob, thread } = await addPair(server);
  const phone = await addPhone(server, bob);
  const devices = [await goOnline(server, ann), await goOnline(server, bob), await goOnline(server, bob)];
  const message = await say(ann, thread, 'On site at 8');
  for (const device of devices)
    await eventually(() => device.heard('message')).toEqual([{ type: 'message', message }]);
  expect(await server.pushesTo(phone)).toEqual([]);

  await markRead(bob, thread, 1);
  await eventually(() => devices[2].heard('read')).toEqual([{ type: 'read', threadId: thread.id, seq: 1 }]);
  await settle(devices[0], ann.id);
  expect(devices[0].heard('read')).toEqual([]);
});

test('whoever is away gets one push, however often the message is retried', async () => {
  const { ann, bob, thread } = await addPair(server);
  const [hers, his] = [await addPhone(server, ann), await addPhone(server, bob)];
  const id = randomUUID();
  for (const _attempt of [1, 2]) await say(ann, thread, 'On site at 8', { id });
  expect(await server.pushesTo(his)).toMatchObject([{ title: 'Ann', body: 'On site at 8' }]);
  expect(await server.pushesTo(hers)).toEqual([]);
});

test('an event waits for its commit, and is dropped with a rollback', async () => {
  const ann = await addSubscriber(server);
  const heard = [];
  onTestFinished(server.services.live.listen(ann.id, (event) => heard.push(event)));
  const publish = (thenFail: boolean) =>
    inTransaction(server.services, async (outer) => {
      await inTransaction(outer, async ({ db, live }) => live.publish(db, [ann.id], { type: 'refresh' }));
      expect(heard).toEqual([]);
      if (thenFail) throw new Error('Changed its mind');
    });
  await expect(publish(true)).rejects.toThrow('Changed its mind');
  await publish(false);
  expect(heard).toEqual([{ type: 'refresh' }]);
});

test('an applicant hears when their application moves', async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  const application = await applyTo(worker, await postJob(owner));
  const device = await goOnline(server, worker);
  await move(owner, application, 'shortlisted');
  await eventually(() => device.heard('refresh').length).toBeGreaterThan(0);
});

test('typing and presence reach only people who share the thread', async () => {
  const { ann, bob, thread } = await addPair(server);
  const outsider = await addSubscriber(server);
  const [hers, theirs] = [await goOnline(server, ann), await goOnline(server, outsider)];
  expect((await viewThread(bob, thread)).other.isOnline).toBe(false);
  await say(ann, thread, 'Hello');
  expect((await viewThread(bob, thread)).other.isOnline).toBe(true);

  const his = await goOnline(server, bob);
  for (const device of [theirs, his]) device.send({ type: 'typing', threadId: thread.id });
  await eventually(() => hers.heard('typing')).toMatchObject([{ userId: bob.id, name: 'Bob', idleMs: 0 }]);
  his.socket.close();
  await eventually(() => hers.heard('presence').map(({ isOnline }) => isOnline)).toEqual([true, false]);
  await settle(theirs, outsider.id);
  expect([...theirs.heard('typing'), ...theirs.heard('presence')]).toEqual([]);
  expect(hers.heard('typing')).toHaveLength(1);
});

test('a removed member hears nothing more on a socket that is still open', async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  const member = await addTeamMember(server, owner, { message: true, postJobs: true });
  const thread = await openThread(worker, { businessId: owner.businessId });
  const device = await goOnline(server, member);
  await say(worker, thread, 'Before');
  await owner.api('DELETE /businesses/{id}/members/{userId}', {
    params: { id: owner.businessId, userId: member.id },
  });
  await say(worker, thread, 'After');

  await settle(device, member.id);
  expect(device.heard('message').map(({ message }) => message.text)).toEqual(['Before']);
  expect((await refusalOf(viewThread(member, thread))).code).toBe('not_found');
  expect((await refusalOf(postJob(member))).code).toBe('plan_required');
});

test('signing out closes that session’s socket and no other', async () => {
  const ann = await addSubscriber(server);
  const { api } = ann;
  const leaving = await goOnline(server, ann);
  await ann.signInAgain();
  const staying = await goOnline(server, ann);
  await api('POST /auth/sign-out');
  expect(await leaving.closed).toBe(CLOSE_CODES.signedOut);
  await settle(staying, ann.id);
});

test('heartbeats close a socket whose session has gone, and push what a silent one missed', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const own = await serverForTest();
  const { ann, bob, thread } = await addPair(own);
  const phone = await addPhone(own, bob);
  const [hers, his] = [await goOnline(own, ann), await goOnline(own, bob)];
  his.socket.pause();
  await say(ann, thread, 'Chipper is here');
  await own.services.db.deleteFrom('sessions').where('userId', '=', ann.id).execute();

  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(await hers.closed).toBe(CLOSE_CODES.signedOut);
  expect(await own.pushesTo(phone)).toEqual([]);
  vi.advanceTimersByTime(HEARTBEAT_MS);
  await eventually(() => own.pushesTo(phone)).toMatchObject([{ body: 'Chipper is here' }]);
  his.socket.terminate();
});

test.each([
  ['a wrong token', { type: 'hello', token: 'guess' }, CLOSE_CODES.signedOut],
  ['typing before hello', { type: 'typing', threadId: 'x' }, CLOSE_CODES.malformed],
  ['an unknown frame', ['hello'], CLOSE_CODES.malformed],
  ['a frame over 4 KB', { type: 'hello', token: 'x'.repeat(4096) }, 1009],
])('%s closes the socket', async (_, frame, code) => {
  const device = await openSocket(server);
  device.send(frame);
  expect(await device.closed).toBe(code);
});

test('a flood of frames closes the socket', async () => {
  const device = await goOnline(server, await addSubscriber(server));
  for (let frame = 0; frame < 250; frame++) device.send({ type: 'typing', threadId: 'x' });
  expect(await device.closed).toBe(CLOSE_CODES.tooFast);
});

test.each([
  ['came through a proxy', '', { 'x-forwarded-for': '203.0.113.9' }, 421],
  ['names another host', '', { host: 'jobs.example.com' }, 421],
  ['has a token in its address', '?token=x', {}, 400],
])('a handshake that %s is refused', async (_, query, headers, status) => {
  const [error] = await once(new WebSocket(server.url + LIVE_PATH + query, { headers }), 'error');
  expect(error.message).toBe(`Unexpected server response: ${status}`);
});

test('a request that offers to upgrade to HTTP/2 is answered as usual', async () => {
  const { token } = await addSubscriber(server);
  const { status, text } = await rawHttp(server.url, '/api/v1/businesses', {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      connection: 'Upgrade',
      upgrade: 'h2c',
    },
    body: JSON.stringify({ name: 'Teifi Trees' }),
  });
  expect([status, JSON.parse(text).name]).toEqual([201, 'Teifi Trees']);
});
