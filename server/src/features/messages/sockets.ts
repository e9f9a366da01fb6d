import { API_PREFIX } from '@treejobs/domain/api/route';
import { CLOSE_CODES, LIVE_PATH } from '@treejobs/domain/messages/frames';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { openLine } from '../../platform/live/line';
import { acceptSockets } from '../../platform/live/upgrade';
import type { Services } from '../../services';
import { type Caller, identifyCaller } from '../access/caller';
import { seeOffStranded } from '../instances/stranded';
import { pushMissed } from './push';
import { watchSessions } from './session-watch';
import { announcePresence, announceTyping } from './signals';

const HELLO_WITHIN_MS = 10_000;
const MAX_SOCKETS_EACH = 20;
const CLOSED_WITHOUT_GOODBYE = 1006;
/** Where a session can end. Sockets are checked at once after these, and otherwise with each heartbeat. */
const ACCOUNT_ROUTES = new RegExp(`^${API_PREFIX}/(auth|me|admin)\\b`);

export function mountSockets(app: FastifyInstance, services: Services): void {
  const { live, log, clock } = services;
  const sessions = watchSessions(services);
  const reportLeaving = (err: unknown) => log.error({ err }, 'Leaving failed');
  let isStopping = false;

  function serve(socket: WebSocket): void {
    let token: string | undefined;
    const signOut = () => socket.close(CLOSE_CODES.signedOut, 'Sign in to carry on.');
    const impatience = setTimeout(signOut, HELLO_WITHIN_MS);
    socket.on('close', () => clearTimeout(impatience));

    async function leave(asAdmitted: Caller, hasLostSignal: boolean): Promise<void> {
      const since = clock.now() - line.doubtfulMs();
      await announcePresence(services, asAdmitted);
      // Afresh, because they may have lost their seat since the socket opened.
      const caller = hasLostSignal && (await identifyCaller(services, token ?? ''));
      if (caller) await pushMissed(services, caller, since);
    }

    async function admit(caller: Caller): Promise<void> {
      const others = live.deviceCount(caller.id);
      if (others >= MAX_SOCKETS_EACH) return socket.close(CLOSE_CODES.tooFast, 'Too many sockets.');
      clearTimeout(impatience);
      const stopListening = live.listen(caller.id, line.send);
      const stopWatching = sessions.watch(caller.sessionId, signOut);
      socket.on('close', (code) => {
        stopWatching();
        // They count as online until this server has gone, by when most have connected to another.
        if (isStopping) return;
        stopListening();
        if (live.isOnline(caller.id)) return;
        leave(caller, code === CLOSED_WITHOUT_GOODBYE).catch(reportLeaving);
      });
      line.send({ type: 'ready' });
      if (others === 0) await announcePresence(services, caller);
    }

    const line = openLine(socket, log, async (frame) => {
      const isHello = frame.type === 'hello';
      if (isHello === (token !== undefined))
        return socket.close(CLOSE_CODES.malformed, 'Say hello first, once.');
      if (isHello) token = frame.token;
      const caller = await identifyCaller(services, token ?? '');
      if (!caller) return signOut();
      if (socket.readyState !== socket.OPEN) return;
      return isHello ? admit(caller) : announceTyping(services, caller, frame.threadId, frame.idleMs ?? 0);
    });
  }

  services.peers.on('stranded', (userIds) => seeOffStranded(services, userIds).catch(reportLeaving));
  acceptSockets(app, LIVE_PATH, serve);
  app.addHook('onResponse', ({ method, url }, { statusCode }, done) => {
    if (method !== 'GET' && statusCode < 300 && ACCOUNT_ROUTES.test(url)) sessions.checkEverywhere();
    done();
  });
  app.addHook('preClose', async () => {
    isStopping = true;
    sessions.stop();
  });
}
