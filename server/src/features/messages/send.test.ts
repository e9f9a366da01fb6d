/** Sending over the socket, and in groups. */
import { randomUUID } from 'node:crypto';
import { MAX_MESSAGES_A_MINUTE } from '@treejobs/domain/messages/limits';
import { expect, test } from 'vitest';
import { addSubscriber, lapse } from '../../testing/members';
import { addPair, goOnline, say } from '../../testing/messages';
import { addPhone } from '../../testing/push';
import { serverForFile } from '../../testing/test-server';
import { identifyCaller } from '../access/caller';
import { sendMessage } from './send';

const server = serverForFile();

/** Gives the stored message, or 'declined'. */
function sendOver({ socket, send }, thread, message: object) {
  const id = message.id ?? randomUUID();
  send({ type: 'send', threadId: thread.id, message: { id, text: 'On site at 8', ...message } });
  return new Promise((answered) => {
    socket.on('message', function hear(data) {
      const event = JSON.parse(data);
      if ((event.message ?? event).id !== id) return;
      socket.off('message', hear);
      answered(event.message ?? event.type);
    });
  });
}

/** Queued in one turn of the event loop, so that they share a transaction. */
async function sendTogether(...sendings) {
  const callers = await Promise.all(sendings.map(([{ token }]) => identifyCaller(server.services, token)));
  const outcomes = await Promise.allSettled(
    sendings.map(([, thread, message], at) =>
      sendMessage(server.services, callers[at], thread.id, { id: randomUUID(), text: 'Hello', ...message }),
    ),
  );
  return outcomes.map(({ value, reason }) => value?.message.seq ?? reason.code);
}

test('a message sent over the socket is stored and pushed once, and posting it again gives the same', async () => {
  const { ann, bob, thread } = await addPair(server);
  const [phone, device] = [await addPhone(server, bob), await goOnline(server, ann)];
  const message = await sendOver(device, thread, { text: ' Chipper is here ' });
  expect(message).toMatchObject({ seq: 1, senderName: 'Ann', text: 'Chipper is here' });
  expect(await sendOver(device, thread, { id: message.id })).toBe('declined');
  expect(await say(ann, thread, message.text, { id: message.id })).toEqual(message);
  expect(await server.pushesTo(phone)).toMatchObject([{ body: 'Chipper is here' }]);
});

test.each([
  ['a lapse', ({ ann }) => lapse(server, ann)],
  ['a block', ({ ann, bob }) => bob.api('PUT /blocks/{id}', { params: { id: ann.id } })],
  [
    'an idle session',
    ({ ann }) =>
      server.services.db
        .updateTable('sessions')
        .set({ lastSeenAt: 0 })
        .where('userId', '=', ann.id)
        .execute(),
  ],
  [
    'an ended session',
    ({ ann }) => server.services.db.deleteFrom('sessions').where('userId', '=', ann.id).execute(),
  ],
])('%s stops the next message on a socket that is still open', async (_, change) => {
  const pair = await addPair(server);
  const device = await goOnline(server, pair.ann);
  expect(await sendOver(device, pair.thread, {})).toMatchObject({ seq: 1 });
  await change(pair);
  // A heartbeat may close the ended session's socket first.
  const closed = device.closed.then(() => 'declined');
  expect(await Promise.race([sendOver(device, pair.thread, {}), closed])).toBe('declined');
});

test('the socket declines a stranger and bad input, and stays open', async () => {
  const { ann, thread } = await addPair(server);
  const [hers, theirs] = [await goOnline(server, ann), await goOnline(server, await addSubscriber(server))];
  expect(await sendOver(theirs, thread, {})).toBe('declined');
  expect(await sendOver(hers, { id: 'missing' }, {})).toBe('declined');
  for (const bad of [{ text: '' }, { text: '\0' }, { id: '12' }, { photoUrls: 7 }]) {
    expect(await sendOver(hers, thread, bad)).toBe('declined');
  }
  expect(await sendOver(hers, thread, {})).toMatchObject({ seq: 1 });
});

test('a refused message, a copy and a failed query each leave the rest of their group alone', async () => {
  const [{ ann, bob, thread }, other] = [await addPair(server), await addPair(server)];
  const id = randomUUID();
  expect(
    await sendTogether(
      [ann, thread, { id }],
      [other.ann, thread],
      [ann, thread, { id }],
      [other.ann, other.thread, { id }],
      [bob, thread, { replyToId: 'missing' }],
      [bob, thread],
      [other.bob, other.thread],
    ),
  ).toEqual([1, 'not_permitted', 1, 'conflict', 'invalid_input', 2, 1]);

  // Validation would have stopped this one, so it stands for any fault that the database finds.
  const [before, broken, after] = await sendTogether(
    [ann, thread],
    [bob, thread, { text: null }],
    [ann, thread],
  );
  expect([before, after]).toEqual([3, 4]);
  expect(broken).toMatch(/NOTNULL|23502/);
});

test('a group in which no thread exists is refused, and is not a fault', async () => {
  expect(await sendTogether([await addSubscriber(server), { id: 'missing' }])).toEqual(['not_found']);
});

test('the limit on messages holds inside a group', async () => {
  const { ann, thread } = await addPair(server);
  const outcomes = await sendTogether(...Array(MAX_MESSAGES_A_MINUTE + 1).fill([ann, thread]));
  expect(outcomes.filter((outcome) => outcome === 'too_many_attempts')).toHaveLength(1);
});

test('copies in groups that overlap are stored once, and none is refused', async () => {
  const { ann, thread } = await addPair(server);
  const outcomes = await sendTogether(...Array(200).fill([ann, thread, { id: randomUUID() }]));
  expect(new Set(outcomes)).toEqual(new Set([1]));
});
