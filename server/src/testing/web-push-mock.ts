import { createDecipheriv, createECDH, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

const TAG_BYTES = 16;

/** A browser's half of RFC 8291, for a message of one record. */
function createBrowser() {
  const pair = createECDH('prime256v1');
  const publicKey = pair.generateKeys();
  const auth = randomBytes(16);
  const derive = (secret: Buffer, salt: Buffer, info: Buffer | string, bytes: number) =>
    Buffer.from(hkdfSync('sha256', secret, salt, info, bytes));
  return {
    keys: { p256dh: publicKey.toString('base64url'), auth: auth.toString('base64url') },
    decrypt(body: Buffer) {
      const [salt, sender, sealed] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
      const info = Buffer.concat([Buffer.from('WebPush: info\0'), publicKey, sender]);
      const secret = derive(pair.computeSecret(sender), auth, info, 32);
      const cipher = createDecipheriv(
        'aes-128-gcm',
        derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
        derive(secret, salt, 'Content-Encoding: nonce\0', 12),
      ).setAuthTag(sealed.subarray(-TAG_BYTES));
      const padded = Buffer.concat([cipher.update(sealed.subarray(0, -TAG_BYTES)), cipher.final()]);
      return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString());
    },
  };
}

interface Subscriber extends ReturnType<typeof createBrowser> {
  address: string;
  /** What the service answers for this subscription. Null is no answer. */
  status: number | null;
  attempts: number;
  received: { push: Record<string, string>; headers: IncomingHttpHeaders; bytes: number }[];
}

/** A browser's push service on loopback, with the browsers that subscribe to it. */
export async function startWebPushMock() {
  const subscribers = new Map<string | undefined, Subscriber>();
  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    const subscriber = subscribers.get(request.url);
    if (subscriber) subscriber.attempts++;
    if (subscriber?.status === 201) {
      subscriber.received.push({
        push: subscriber.decrypt(body),
        headers: request.headers,
        bytes: body.length,
      });
    }
    if (subscriber?.status === null) return;
    response.writeHead(subscriber?.status ?? 404, { connection: 'close' }).end();
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    host,
    subscribe(): Subscriber {
      const path = `/${randomUUID()}`;
      const subscriber = {
        ...createBrowser(),
        address: `http://${host}${path}`,
        status: 201,
        attempts: 0,
        received: [],
      };
      subscribers.set(path, subscriber);
      return subscriber;
    },
  };
}
