import type { LiveEvent } from '@treejobs/domain/messages/frames';
import type { Db } from '../database/database';
import { afterCommit } from '../database/transaction';
import type { Peers } from '../instances/peers';

type Listener = (event: LiveEvent) => void;

/** Reaches whoever has the app open, on any server. Nothing is kept: an app that missed an event catches up over REST. */
export interface Live {
  /** Sends to each of these people's devices, once the transaction that `db` may be has committed. */
  publish(db: Db, userIds: Iterable<string>, event: LiveEvent): void;
  /** Adds one device. The function returned removes it. */
  listen(userId: string, listener: Listener): () => void;
  isOnline(userId: string): boolean;
  deviceCount(userId: string): number;
}

export function createLive(peers: Peers): Live {
  // Most people have one device, and a set of one takes several times the memory of an array.
  const devices = new Map<string, Listener[]>();

  function deliver(userIds: Iterable<string>, event: LiveEvent): void {
    for (const userId of userIds) for (const listener of devices.get(userId) ?? []) listener(event);
  }

  function setDevices(userId: string, listeners: Listener[]): void {
    if (listeners.length > 0) devices.set(userId, listeners);
    else devices.delete(userId);
    peers.setOwnDevices(userId, listeners.length);
  }

  peers.on('event', deliver);
  peers.on('gap', () => {
    for (const type of ['ready', 'refresh'] as const) deliver(devices.keys(), { type });
  });

  return {
    publish(db, userIds, event) {
      const audience = [...new Set(userIds)];
      if (audience.length === 0) return;
      afterCommit(db, () => {
        deliver(audience, event);
        peers.tell({ type: 'event', userIds: audience, event });
      });
    },
    listen(userId, listener) {
      setDevices(userId, (devices.get(userId) ?? []).concat(listener));
      return () => setDevices(userId, devices.get(userId)?.filter((other) => other !== listener) ?? []);
    },
    isOnline: (userId) => peers.deviceCount(userId) > 0,
    deviceCount: peers.deviceCount,
  };
}
