import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { BodyOf } from '@treejobs/domain/api/client';
import type { Recipient } from '@treejobs/domain/messages/contract';
import { LIVE_PATH, type LiveEvent } from '@treejobs/domain/messages/frames';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { connectPair } from '../features/connections/contacts';
import { addSubscriber, type Member } from './members';
import type { TestServer } from './test-server';

type WithId = { id: string };

export const openThread = ({ api }: Member, to: Recipient) => api('POST /threads', { body: to });

export const viewThread = ({ api }: Member, { id }: WithId) => api('GET /threads/{id}', { params: { id } });

export const say = (
  { api }: Member,
  { id }: WithId,
  text: string,
  more: Partial<BodyOf<'POST /threads/{id}/messages'>> = {},
) => api('POST /threads/{id}/messages', { params: { id }, body: { id: randomUUID(), text, ...more } });

export const markRead = ({ api }: Member, { id }: WithId, seq: number) =>
  api('PUT /threads/{id}/read', { params: { id }, body: { seq } });

export const unreadOf = async ({ api }: Member) => (await api('GET /threads/unread')).count;

/** Two subscribers who are contacts, and their empty thread. */
export async function addPair(server: TestServer) {
  const [ann, bob] = [await addSubscriber(server, 'Ann'), await addSubscriber(server, 'Bob')];
  await connectPair(server.services, ann.id, bob.id);
  return { ann, bob, thread: await openThread(ann, { userId: bob.id }) };
}

/** A bare socket that lasts until the end of the test, and keeps what it is sent. */
export async function openSocket(server: { url: string }) {
  const socket = new WebSocket(server.url + LIVE_PATH);
  onTestFinished(() => socket.close());
  const events: LiveEvent[] = [];
  socket.on('message', (data) => events.push(JSON.parse(data.toString())));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    closed,
    send: (frame: unknown) => socket.send(JSON.stringify(frame)),
    heard: <Type extends LiveEvent['type']>(type: Type) =>
      events.filter((event): event is Extract<LiveEvent, { type: Type }> => event.type === type),
  };
}

export async function goOnline(server: { url: string }, { token }: Member) {
  const device = await openSocket(server);
  device.send({ type: 'hello', token });
  await expect.poll(() => device.heard('ready'), { interval: 5, timeout: 10_000 }).toHaveLength(1);
  return device;
}
