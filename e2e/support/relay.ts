import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { Site } from './site';

/** Stands between a browser and the site, so that a service worker loses the network just as the page does. */
export async function startRelay(site: Site) {
  const relay = {
    url: '',
    isCut: false,
    asked: [] as string[],
    /** Acts as if another build had been deployed: the worker differs, and the old screens' code is gone. */
    isRedeployed: false,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
  const server = createServer(async (incoming, reply) => {
    const { url, method, headers } = incoming;
    relay.asked.push(url);
    if (relay.isCut) return reply.destroy();
    if (relay.isRedeployed && url.startsWith('/_expo/')) return reply.writeHead(404).end();
    if (relay.isRedeployed && url === '/sw.js') {
      return reply.writeHead(200, { 'content-type': 'text/javascript' }).end(await workerWithNoScreens());
    }
    const onward = request(site.url + url, { method, headers }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
    );
    incoming.pipe(onward).on('error', () => reply.destroy());
  });

  async function workerWithNoScreens() {
    const worker = await (await fetch(`${site.url}/sw.js`)).text();
    return worker.replace(/"url":"_expo\/[^"]+"/g, '"url":"metadata.json"');
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  relay.url = `http://127.0.0.1:${server.address().port}`;
  return relay;
}
