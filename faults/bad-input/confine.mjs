/** Loaded into the server before its own code. */
import { Socket } from 'node:net';

// The valid requests name fixed days, so the server lives on the day that they were written for.
const realNow = Date.now;
Date.now = () => realNow() + Number(process.env.CLOCK_SHIFT_MS);

// No input may make the server call another host. If one did, it is stopped here and the test fails.
Socket.prototype.connect = new Proxy(Socket.prototype.connect, {
  apply(connect, socket, args) {
    const [first, second] = args.flat();
    const host = typeof first === 'object' ? first.host : second;
    if (host === '127.0.0.1') return Reflect.apply(connect, socket, args);
    console.error(JSON.stringify({ level: 'error', msg: `Tried to connect to ${host}` }));
    throw new Error('Only loopback may be called');
  },
});
