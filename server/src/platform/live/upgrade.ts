import { type IncomingMessage, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { MAX_FRAME_BYTES } from '@treejobs/domain/messages/frames';
import type { FastifyInstance } from 'fastify';
import { WebSocketServer } from 'ws';
import { Refusal } from '../http/refusal';
import { type Exchange, Line } from './line';

/** The standard close code that asks a client to connect again. */
const SERVICE_RESTART = 1012;
const GOODBYE_WITHIN_MS = 1000;

/** Node hands over every request that offers an upgrade, such as Java's to HTTP/2. This hands one back. */
function declineUpgrade(app: FastifyInstance, request: IncomingMessage, socket: Socket, head: Buffer): void {
  const headers = Object.entries(request.headers).flatMap(([name, value]) =>
    name === 'upgrade' ? [] : [`${name}: ${value}\r\n`],
  );
  const opening = `${request.method} ${request.url} HTTP/${request.httpVersion}\r\n${headers.join('')}\r\n`;
  socket.unshift(Buffer.concat([Buffer.from(opening, 'latin1'), head]));
  app.server.emit('connection', socket);
}

function hangUp(this: Socket): void {
  this.destroy();
}

/**
 * Accepts WebSockets at a path, and gives those that are open. The handshake goes through the app's hooks, so the
 * host rules hold for it too.
 */
export function acceptLines(app: FastifyInstance, path: string, given: Exchange): ReadonlySet<Line> {
  // ws would keep such a set, but with a listener of its own for each socket.
  const lines = new Set<Line>();
  const exchange: Exchange = {
    ...given,
    onClose(line, code) {
      lines.delete(line);
      given.onClose(line, code);
    },
  };
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    WebSocket: Line,
  });
  const heads = new WeakMap<IncomingMessage, Buffer>();
  let isClosing = false;

  app.server.on('upgrade', (request: IncomingMessage, socket: Socket, head: Buffer) => {
    const isOurs = request.url === path && request.headers.upgrade?.toLowerCase() === 'websocket';
    if (!isOurs) return declineUpgrade(app, request, socket, head);
    heads.set(request, head);
    socket.on('error', hangUp);
    const response = new ServerResponse(request);
    response.assignSocket(socket);
    response.on('finish', () => socket.destroySoon());
    app.routing(request, response);
  });

  app.get(path, ({ raw }, reply) => {
    const head = heads.get(raw);
    if (!head) throw new Refusal('malformed_request', `Open ${path} as a WebSocket, with no query string.`);
    if (isClosing) throw new Refusal('busy', 'The server is restarting.');
    reply.hijack();
    // Or the socket would keep the whole request and reply in memory for as long as it is open.
    reply.raw.detachSocket(raw.socket);
    raw.socket.off('error', hangUp);
    sockets.handleUpgrade(raw, raw.socket, head, (line) => {
      lines.add(line);
      line.start(raw.socket, exchange);
    });
  });

  app.addHook('preClose', async () => {
    isClosing = true;
    for (const socket of lines) {
      socket.close(SERVICE_RESTART, 'The server is restarting. Connect again.');
      setTimeout(() => socket.terminate(), GOODBYE_WITHIN_MS).unref();
    }
  });
  return lines;
}
