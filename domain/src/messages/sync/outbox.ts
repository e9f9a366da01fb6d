import { type ApiClient, RefusedError } from '../../api/client';
import type { ClientFrame, Message, Quote } from '../contract';
import { SENDING_MS } from '../limits';
import { backoffMs } from './backoff';

const PREFIX = 'outbox/';
const MAX_WAIT_MS = 4000;
/** With no signal a socket goes quiet without closing, so a message that it has not answered is posted. */
const SOCKET_PATIENCE_MS = 3000;

export interface Outgoing {
  id: string;
  threadId: string;
  text: string;
  photoUrls: string[];
  replyTo: (Quote & { id: string }) | null;
}

interface Queued extends Outgoing {
  /** When Send or Retry was pressed. */
  queuedAt: number;
  /** Its place in the queue, which holds even if the device's clock goes back. */
  position: number;
  refusal?: string;
}

export type Unsent = Queued & { status: 'sending' | 'failed' };

export interface OutboxStore {
  keys(start: string): string[];
  read<Value>(key: string): Value | undefined;
  /** False when the device has no room. */
  write(key: string, value: unknown): boolean;
  remove(key: string): void;
}

interface Options {
  api: ApiClient;
  store: OutboxStore;
  /** False when the socket can't take it. */
  sendFrame(frame: ClientFrame): boolean;
  onSent(message: Message): void;
  onChange(): void;
}

/** One thread's request that is under way, or the wait before the next. */
interface Lane {
  id: string;
  request?: AbortController;
  wait?: ReturnType<typeof setTimeout>;
}

const toBody = ({ id, text, photoUrls, replyTo }: Queued) => ({
  id,
  text,
  photoUrls,
  replyToId: replyTo?.id,
});

const msLeft = ({ queuedAt }: Queued) => queuedAt + SENDING_MS - Date.now();

/** An ended session is not the message's fault, and nor is a fault of the server's. */
const isFinal = (error: unknown): error is RefusedError =>
  error instanceof RefusedError && error.problem.status < 500 && error.problem.code !== 'signed_out';

/**
 * Saves each message, then sends each thread's in order until they are 30 seconds old.
 *
 * Two tabs need no lock. Each message has a key of its own, so neither overwrites the other's; each waits
 * for one message to be acknowledged before the next; and the server keeps one copy of an id.
 */
export function createOutbox({ api, store, sendFrame, onSent, onChange }: Options) {
  let unsent: Unsent[] = [];
  let isRunning = false;
  let expiry: ReturnType<typeof setTimeout> | undefined;
  let hasSocketGoneQuiet = false;
  const lanes = new Map<string, Lane>();

  function closeLane(threadId: string): void {
    const lane = lanes.get(threadId);
    lanes.delete(threadId);
    clearTimeout(lane?.wait);
    lane?.request?.abort();
  }

  async function post(queued: Queued, failures: number): Promise<void> {
    const { id, threadId } = queued;
    const request = new AbortController();
    lanes.set(threadId, { id, request });
    try {
      const message = await api('POST /threads/{id}/messages', {
        params: { id: threadId },
        body: toBody(queued),
        signal: request.signal,
      });
      if (!isRunning) return;
      onSent(message);
      forget(id);
    } catch (error) {
      if (request.signal.aborted) return;
      if (isFinal(error)) {
        // Unless another tab has dealt with it meanwhile.
        if (store.read(PREFIX + id)) store.write(PREFIX + id, { ...queued, refusal: error.message });
        return review();
      }
      const wait = setTimeout(
        () => {
          review();
          if (lanes.get(threadId)?.request === request) void post(queued, failures + 1);
        },
        backoffMs(failures, MAX_WAIT_MS),
      );
      lanes.set(threadId, { id, request, wait });
    }
  }

  /** Over the socket if it is up. Refusals and retries are all left to `post`. */
  function attempt(queued: Queued): void {
    const { id, threadId } = queued;
    const isOnSocket = !hasSocketGoneQuiet && sendFrame({ type: 'send', threadId, message: toBody(queued) });
    if (!isOnSocket) return void post(queued, 0);
    const wait = setTimeout(() => {
      hasSocketGoneQuiet = true;
      postInstead(id);
    }, SOCKET_PATIENCE_MS);
    lanes.set(threadId, { id, wait });
  }

  /** Stops waiting on the socket for this message, or for all. */
  function postInstead(id?: string): void {
    review();
    for (const queued of unsent) {
      const lane = lanes.get(queued.threadId);
      if (lane?.id !== queued.id || lane.request || (id && id !== queued.id)) continue;
      closeLane(queued.threadId);
      void post(queued, 0);
    }
  }

  /** Reads the store afresh, since another tab may have changed it, and makes the lanes match. */
  function review(): void {
    if (!isRunning) return;
    unsent = store
      .keys(PREFIX)
      .flatMap((key) => store.read<Queued>(key) ?? [])
      .sort((one, other) => one.position - other.position)
      .map((queued) => ({ ...queued, status: queued.refusal || msLeft(queued) <= 0 ? 'failed' : 'sending' }));
    const sending = unsent.filter(({ status }) => status === 'sending');

    for (const [threadId, lane] of lanes) if (!sending.some(({ id }) => id === lane.id)) closeLane(threadId);
    for (const queued of sending) if (!lanes.has(queued.threadId)) attempt(queued);

    clearTimeout(expiry);
    if (sending.length > 0) expiry = setTimeout(review, Math.min(...sending.map(msLeft)));
    onChange();
  }

  function forget(id: string): void {
    if (!unsent.some((queued) => queued.id === id)) return;
    store.remove(PREFIX + id);
    review();
  }

  /** Also how a failed message is retried: it goes to the back, with the same id and another 30 seconds. */
  function send({ id, threadId, text, photoUrls, replyTo }: Outgoing): boolean {
    const queuedAt = Date.now();
    const position = Math.max(queuedAt, (unsent.at(-1)?.position ?? 0) + 1);
    const queued: Queued = { id, threadId, text, photoUrls, replyTo, queuedAt, position };
    const isSaved = store.write(PREFIX + id, queued);
    review();
    return isSaved;
  }

  return {
    unsent: () => unsent,
    send,
    forget,
    postInstead,
    /** Starts sending, and cuts short any wait between attempts. */
    wake() {
      [isRunning, hasSocketGoneQuiet] = [true, false];
      for (const [threadId, { wait }] of lanes) if (wait) closeLane(threadId);
      review();
    },
    /** Leaves the store as it is, and never touches it again. */
    stop() {
      isRunning = false;
      clearTimeout(expiry);
      for (const threadId of lanes.keys()) closeLane(threadId);
    },
  };
}
