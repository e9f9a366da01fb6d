/** The line between servers: one connection each to PostgreSQL, for LISTEN and NOTIFY. */
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionTo, NOTICE_DEAD_CLIENTS } from '../database/postgres';

const CHANNEL = 'treejobs';
const BEAT_MS = 1000;
const ANSWER_WITHIN_MS = 10_000;
/** A payload must be under 8,000 bytes, with its sender's name. */
const PART_BYTES = 7800;

/** Names sort oldest first. */
export const newServerName = () => `treejobs-${Date.now()}-${randomUUID()}`;

/** A server's connection carries its name, so PostgreSQL itself knows which are alive. */
export const RUNNING_SERVERS = `select application_name from pg_stat_activity
  where datname = current_database() and application_name like 'treejobs-%'`;

/** Numbered down to 0, which also stops PostgreSQL from folding two equal parts into one. */
function toParts(sender: string, batch: unknown[]): string[] {
  const text = Buffer.from(JSON.stringify(batch)).toString('base64');
  const count = Math.ceil(text.length / PART_BYTES);
  return Array.from(
    { length: count },
    (_, at) => `${sender} ${count - at - 1} ${text.slice(at * PART_BYTES, (at + 1) * PART_BYTES)}`,
  );
}

interface Listener<News> {
  onNews(sender: string, news: News): void;
  /** Whatever was sent either way while the line was down is lost. */
  onReconnected(): void;
  /** Every second. `ask` gives the names of the servers that are connected. */
  onBeat(ask: () => Promise<string[]>): Promise<void>;
}

export async function openChannel<News>(url: string, name: string, log: Logger, listener: Listener<News>) {
  let current: pg.Client | undefined;
  let outbox: News[] = [];
  let turn = Promise.resolve();
  let beating: Promise<void> | undefined;

  function lose(client: pg.Client, err: unknown): void {
    if (client !== current) return;
    [current, outbox] = [undefined, []];
    log.warn({ err }, 'Lost the line to other servers');
    void client.end();
  }

  function listenOn(client: pg.Client): void {
    let text = '';
    client.on('error', (error) => lose(client, error));
    // The parts of a batch are sent in one transaction, so nothing comes between them.
    client.on('notification', ({ payload = '' }) => {
      const [sender = '', partsLeft, part] = payload.split(' ');
      if (sender === name) return;
      text += part;
      if (partsLeft !== '0') return;
      const json = Buffer.from(text, 'base64').toString();
      text = '';
      try {
        for (const news of JSON.parse(json)) listener.onNews(sender, news);
      } catch (error) {
        lose(client, error);
      }
    });
  }

  async function connect(): Promise<void> {
    const client = new pg.Client({ ...connectionTo(url), query_timeout: ANSWER_WITHIN_MS });
    listenOn(client);
    try {
      await client.connect();
      await client.query(
        `${NOTICE_DEAD_CLIENTS}; set synchronous_commit = off; set application_name = '${name}'; listen ${CHANNEL}`,
      );
      current = client;
    } catch (error) {
      void client.end();
      throw error;
    }
  }

  /** A connection runs one query at a time. */
  function inTurn(work: (client: pg.Client) => Promise<void>): Promise<void> {
    turn = turn.then(() => {
      const client = current;
      return client && work(client).catch((error: unknown) => lose(client, error));
    });
    return turn;
  }

  async function flush(client: pg.Client): Promise<void> {
    if (outbox.length === 0) return;
    const parts = toParts(name, outbox.splice(0));
    await client.query('select pg_notify($1, part) from unnest($2::text[]) as part', [CHANNEL, parts]);
  }

  async function runningServers(client: pg.Client): Promise<string[]> {
    const { rows } = await client.query({ name: 'runningServers', text: RUNNING_SERVERS, rowMode: 'array' });
    return rows.flat();
  }

  async function beat(): Promise<void> {
    if (current) return inTurn((client) => listener.onBeat(() => runningServers(client)));
    await connect().catch(() => undefined);
    if (!current) return;
    log.warn('Restored the line to other servers');
    listener.onReconnected();
  }

  await connect();
  const timer = setInterval(() => {
    beating ??= beat().finally(() => (beating = undefined));
  }, BEAT_MS);

  return {
    isUp: () => current !== undefined,
    /** What is sent in one turn of the event loop, or while a batch is on its way, goes as one batch. */
    send(news: News): void {
      if (current && outbox.push(news) === 1) setImmediate(inTurn, flush);
    },
    async close(): Promise<void> {
      clearInterval(timer);
      await beating;
      await inTurn(flush);
      const client = current;
      current = undefined;
      await client?.end();
    },
  };
}
export type Channel<News> = Awaited<ReturnType<typeof openChannel<News>>>;
