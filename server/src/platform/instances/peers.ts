import { createHash } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { LiveEvent } from '@treejobs/domain/messages/frames';
import type { Logger } from 'pino';
import type { Keys } from '../keys';
import { type Channel, newServerName, openChannel } from './channel';

/** How many sockets each person has on one server. */
type Devices = Map<string, number>;

type Roll = { type: 'roll'; devices: [string, number][]; keyMark: string; isReply: boolean; hasGap: boolean };
type Notice = { type: 'event'; userIds: string[]; event: LiveEvent } | { type: 'sessions' };
type News =
  | Notice
  | Roll
  /** `isGone` when the sender knew of no other socket, and so has dealt with their leaving. */
  | { type: 'devices'; userId: string; count: number; isGone: boolean }
  | { type: 'goodbye' };

interface Happenings {
  event: [userIds: string[], event: LiveEvent];
  /** Some sessions may have ended. */
  sessions: [];
  /** Events may have been lost, so everyone must catch up. */
  gap: [];
  /** These people's last socket has gone, and the server that had it has not dealt with that. */
  stranded: [userIds: string[]];
}

function setCount(devices: Devices, userId: string, count: number): void {
  if (count > 0) devices.set(userId, count);
  else devices.delete(userId);
}

/** The other servers on this database, and who is online at each. Until `join` there are none. */
export function createPeers(log: Logger, keys: Keys) {
  const ownName = newServerName();
  const keyMark = createHash('sha256').update(keys.sessions).digest('base64url');
  const happenings = new EventEmitter<Happenings>();
  const own: Devices = new Map();
  const others = new Map<string, { devices: Devices; hasSaidGoodbye?: boolean }>();
  let channel: Channel<News> | undefined;

  /** With the line down, people elsewhere count as away, so that they get a push. */
  function deviceCount(userId: string): number {
    let count = own.get(userId) ?? 0;
    if (channel?.isUp()) for (const { devices } of others.values()) count += devices.get(userId) ?? 0;
    return count;
  }

  function reportStranded(userIds: Iterable<string>): void {
    const stranded = [...userIds].filter((userId) => deviceCount(userId) === 0);
    if (stranded.length > 0) happenings.emit('stranded', stranded);
  }

  function tell(news: News): void {
    if (others.size > 0) channel?.send(news);
  }

  const sendRoll = (about: Pick<Roll, 'isReply' | 'hasGap'>) =>
    channel?.send({ type: 'roll', devices: [...own], keyMark, ...about });

  function hearRoll(sender: string, roll: Roll): void {
    const before = others.get(sender)?.devices.keys() ?? [];
    others.set(sender, { devices: new Map(roll.devices) });
    reportStranded(before);
    if (!roll.isReply) sendRoll({ isReply: true, hasGap: roll.hasGap });
    if (roll.hasGap) happenings.emit('gap');
    if (roll.keyMark === keyMark) return;
    log.error('Another server has a different signing key. Give all the same data folder and settings.');
  }

  function onNews(sender: string, news: News): void {
    const peer = others.get(sender);
    if (news.type === 'roll') hearRoll(sender, news);
    else if (news.type === 'event') happenings.emit('event', news.userIds, news.event);
    else if (news.type === 'sessions') happenings.emit('sessions');
    else if (peer && news.type === 'goodbye') peer.hasSaidGoodbye = true;
    else if (peer && news.type === 'devices') {
      setCount(peer.devices, news.userId, news.count);
      // Two sockets that close at once on two servers each think that the other is still open.
      if (!news.isGone) reportStranded([news.userId]);
    }
  }

  async function dropTheDead(ask: () => Promise<string[]>): Promise<void> {
    // Read first, since one that arrives meanwhile may be missing from the answer.
    const known = [...others];
    const running = await ask();
    for (const [name, peer] of known) {
      if (running.includes(name) || others.get(name) !== peer) continue;
      others.delete(name);
      // It may have died between a commit and its event.
      if (!peer.hasSaidGoodbye) happenings.emit('gap');
      const isOldest = running.every((other) => ownName <= other);
      if (isOldest) reportStranded(peer.devices.keys());
    }
  }

  function onReconnected(): void {
    sendRoll({ isReply: false, hasGap: true });
    happenings.emit('gap');
  }

  return {
    ownName,
    on: happenings.on.bind(happenings),
    tell: (notice: Notice) => tell(notice),
    deviceCount,
    setOwnDevices(userId: string, count: number): void {
      setCount(own, userId, count);
      tell({ type: 'devices', userId, count, isGone: deviceCount(userId) === 0 });
    },
    isCutOff: () => channel?.isUp() === false,
    census: () => ({
      servers: others.size + 1,
      sockets: [...own.values()].reduce((sum, count) => sum + count, 0),
    }),
    async join(databaseUrl: string): Promise<void> {
      channel = await openChannel(databaseUrl, ownName, log, { onNews, onReconnected, onBeat: dropTheDead });
      sendRoll({ isReply: false, hasGap: false });
    },
    async leave(): Promise<void> {
      tell({ type: 'goodbye' });
      await channel?.close();
    },
  };
}
export type Peers = ReturnType<typeof createPeers>;
