import type { LiveEvent } from '@treejobs/domain/messages/frames';
import type { Db } from '../database/database';
import { afterCommit } from '../database/transaction';

type Listener = (event: LiveEvent) => void;

/** Reaches whoever has the app open. Nothing is kept: an app that missed an event catches up over REST. */
export interface Live {
  /** Sends to each of these people's devices, once the transaction that `db` may be has committed. */
  publish(db: Db, userIds: Iterable<string>, event: LiveEvent): void;
  /** Adds one device. The function returned removes it. */
  listen(userId: string, listener: Listener): () => void;
  isOnline(userId: string): boolean;
  deviceCount(userId: string): number;
}

/** Knows only of this process's sockets. */
export function createLive(): Live {
  const devices = new Map<string, Set<Listener>>();
  return {
    publish(db, userIds, event) {
      const audience = new Set(userIds);
      afterCommit(db, () => {
        for (const userId of audience) for (const listener of devices.get(userId) ?? []) listener(event);
      });
    },
    listen(userId, listener) {
      const listeners = devices.get(userId) ?? new Set();
      devices.set(userId, listeners.add(listener));
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) devices.delete(userId);
      };
    },
    isOnline: (userId) => devices.has(userId),
    deviceCount: (userId) => devices.get(userId)?.size ?? 0,
  };
}
