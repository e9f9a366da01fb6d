import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

interface Message {
  to: string;
  title: string;
  body: string;
  data: { id: string; href: string };
}

/** How sends to one token go wrong: an HTTP status, a ticket's error or a receipt's. Null is no answer. */
type Fault = { status: number | null } | { ticket: string } | { receipt: string | null };

const MAX_PAYLOAD_BYTES = 4096;

const refusal = (token: string, error: string) => ({
  status: 'error',
  message: `"${token}" could not be sent to`,
  details: { error },
});

export const newPushToken = () => `ExponentPushToken[${randomUUID()}]`;

/** Expo's push service on loopback, written from its documentation and its SDK's types. */
export async function startExpoMock() {
  const byTicket = new Map<string, Message>();
  const faults = new Map<string, Fault>();
  const unanswered: ServerResponse[] = [];

  function ticketFor(message: Message) {
    const fault = faults.get(message.to);
    if (fault && 'ticket' in fault) return refusal(message.to, fault.ticket);
    if (Buffer.byteLength(JSON.stringify(message)) > MAX_PAYLOAD_BYTES)
      return refusal(message.to, 'MessageTooBig');
    const id = randomUUID();
    byTicket.set(id, message);
    return { status: 'ok', id };
  }

  function receiptFor(ticketId: string) {
    const token = byTicket.get(ticketId)?.to ?? '';
    const fault = faults.get(token);
    if (!fault || !('receipt' in fault)) return { status: 'ok' };
    return fault.receipt ? refusal(token, fault.receipt) : undefined;
  }

  function answer(path: string | undefined, body: unknown): [status: number | null, body: object] {
    if (path === '/--/api/v2/push/getReceipts') {
      const { ids } = body as { ids: string[] };
      return [200, { data: Object.fromEntries(ids.map((id) => [id, receiptFor(id)])) }];
    }
    if (path !== '/--/api/v2/push/send') return [404, {}];
    const messages = body as Message[];
    const outage = messages.map(({ to }) => faults.get(to)).find((fault) => fault && 'status' in fault);
    if (outage && 'status' in outage)
      return [outage.status, { errors: [{ code: 'INTERNAL_SERVER_ERROR', message: 'Try later' }] }];
    return [200, { data: messages.map(ticketFor) }];
  }

  const server = createServer(async (request, response) => {
    const isZipped = request.headers['content-encoding'] === 'gzip';
    const [status, body] = answer(request.url, await json(isZipped ? request.pipe(createGunzip()) : request));
    if (status === null) return void unanswered.push(response);
    response
      .writeHead(status, { 'content-type': 'application/json', connection: 'close' })
      .end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    unanswered,
    sentTo: (token: string) => [...byTicket.values()].filter(({ to }) => to === token),
    fail: (token: string, fault: Fault) => void faults.set(token, fault),
    mend: (token: string) => void faults.delete(token),
  };
}
