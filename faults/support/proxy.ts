import { once } from 'node:events';
import { createServer, type IncomingMessage, request } from 'node:http';
import { type AddressInfo, connect, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import type { ServerProcess } from './server-process';

const CHECK_EVERY_MS = 200;

/** Takes the ready servers in turn. It never retries, so that every failure reaches the client. */
export async function startProxy(servers: ServerProcess[]) {
  const ready = new Set<ServerProcess>();
  /** Which server took each chat message, by its id, and which holds each socket, by the client's port. */
  const servedBy = new Map<string | number | undefined, ServerProcess>();
  let turn = 0;

  async function check(server: ServerProcess): Promise<void> {
    const answer = server.url
      ? await fetch(`${server.url}/readyz`, { method: 'HEAD' }).catch(() => undefined)
      : undefined;
    if (answer?.ok) ready.add(server);
    else ready.delete(server);
  }

  function choose(): { server: ServerProcess; url: URL } | undefined {
    const running = servers.filter(({ url }) => url);
    const choice = running.some((one) => ready.has(one)) ? running.filter((one) => ready.has(one)) : running;
    const server = choice[turn++ % choice.length];
    return server?.url ? { server, url: new URL(server.url) } : undefined;
  }

  const proxy = createServer(async (incoming, reply) => {
    try {
      const { method, url: path = '' } = incoming;
      const body = await buffer(incoming);
      const target = choose();
      if (!target) throw new Error('No server is running');
      if (method === 'POST' && path.endsWith('/messages'))
        servedBy.set(JSON.parse(String(body)).id, target.server);
      const headers = { ...incoming.headers, 'x-forwarded-for': '203.0.113.9' };
      const onward = request(target.url, { method, path, headers }).end(body);
      onward.on('error', () => undefined);
      const [answer] = (await once(onward, 'response')) as [IncomingMessage];
      const answerBody = await buffer(answer);
      reply.writeHead(answer.statusCode ?? 502, answer.headers).end(answerBody);
    } catch {
      reply.writeHead(502).end();
    }
  });

  proxy.on('upgrade', ({ url, headers }, client: Socket) => {
    const target = choose();
    if (!target) return void client.destroy();
    servedBy.set(client.remotePort, target.server);
    const onward = connect(Number(target.url.port), target.url.hostname);
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    onward.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    pipeline(client, onward, client, () => undefined);
  });

  await Promise.all(servers.map(check));
  const checks = setInterval(() => servers.forEach(check), CHECK_EVERY_MS);
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    clearInterval(checks);
    proxy.close().closeAllConnections();
  });
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    servedBy,
    isAllReady: () => servers.every((server) => server.url && ready.has(server)),
  };
}
export type LoopbackProxy = Awaited<ReturnType<typeof startProxy>>;
