import { ClientFrame } from '@treejobs/domain/messages/contract';
import { CLOSE_CODES, HEARTBEAT_MS, type LiveEvent } from '@treejobs/domain/messages/frames';
import type { Logger } from 'pino';
import type { RawData, WebSocket } from 'ws';

const FRAME_WINDOW_MS = 10_000;
const MAX_FRAMES_PER_WINDOW = 100;
/** A device that falls this far behind is cut off, and catches up over REST. */
const MAX_UNSENT_BYTES = 1_000_000;
const SERVER_ERROR = 1011;

function readFrame(data: RawData): ClientFrame | undefined {
  try {
    return ClientFrame.assert(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

/** One socket, with its limits and heartbeat. Valid frames reach `onFrame` one at a time, in order. */
export function openLine(socket: WebSocket, log: Logger, onFrame: (frame: ClientFrame) => Promise<void>) {
  let handled = Promise.resolve();
  let framesInWindow = 0;
  let hasAnswered = true;
  let pingedAt = Date.now();
  let confirmedUpTo = pingedAt;

  function send(event: LiveEvent): void {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(JSON.stringify(event));
  }

  function countFrame(): void {
    if (++framesInWindow > MAX_FRAMES_PER_WINDOW) socket.close(CLOSE_CODES.tooFast, 'Too many frames.');
  }

  const window = setInterval(() => (framesInWindow = 0), FRAME_WINDOW_MS);
  const heartbeat = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    [hasAnswered, pingedAt] = [false, Date.now()];
    socket.ping();
    send({ type: 'heartbeat' });
  }, HEARTBEAT_MS);

  socket.on('ping', countFrame);
  socket.on('pong', () => {
    countFrame();
    [hasAnswered, confirmedUpTo] = [true, pingedAt];
  });
  socket.on('message', (data) => {
    countFrame();
    if (socket.readyState !== socket.OPEN) return;
    const frame = readFrame(data);
    if (!frame) return socket.close(CLOSE_CODES.malformed, 'That frame is not one of ours.');
    handled = handled
      .then(() => (socket.readyState === socket.OPEN ? onFrame(frame) : undefined))
      .catch((err: unknown) => {
        log.error({ err }, 'Frame failed');
        socket.close(SERVER_ERROR);
      });
  });
  // ws has already closed the socket, with the code for what was wrong.
  socket.on('error', () => undefined);
  socket.on('close', () => {
    clearInterval(window);
    clearInterval(heartbeat);
  });

  return {
    send,
    /** How far back what was sent may not have arrived. */
    doubtfulMs: () => Date.now() - confirmedUpTo,
  };
}
