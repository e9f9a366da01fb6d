/** What tests give a chat in place of a device's storage. */
import type { Message } from '../contract';
import type { HistoryCache } from './histories';
import type { OutboxStore } from './outbox';

export function memoryStore(): OutboxStore {
  const values = new Map<string, string>();
  return {
    keys: (start) => [...values.keys()].filter((key) => key.startsWith(start)),
    read: (key) => JSON.parse(values.get(key) ?? 'null') ?? undefined,
    write: (key, value) => values.set(key, JSON.stringify(value)).has(key),
    remove: (key) => void values.delete(key),
  };
}

export function memoryCache(): HistoryCache {
  const histories = new Map<string, Message[]>();
  return { read: (id) => histories.get(id), write: (id, messages) => void histories.set(id, messages) };
}
