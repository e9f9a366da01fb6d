import { createMMKV } from 'react-native-mmkv';

export interface Store {
  read<Value>(key: string): Value | undefined;
  /** False when the device is full. */
  write(key: string, value: unknown): boolean;
  remove(key: string): void;
  /** The keys that start with this. */
  keys(start: string): string[];
  wipe(): void;
}

const mmkv = createMMKV({ id: 'treejobs' });

/** What the device keeps for one account. The next person to sign in sees none of it. */
export function accountStore(userId: string): Store {
  const prefix = `${userId}/`;
  return {
    read(key) {
      const json = mmkv.getString(prefix + key);
      return json === undefined ? undefined : JSON.parse(json);
    },
    write(key, value) {
      try {
        mmkv.set(prefix + key, JSON.stringify(value));
        return true;
      } catch {
        return false;
      }
    },
    remove: (key) => void mmkv.remove(prefix + key),
    keys: (start) =>
      mmkv.getAllKeys().flatMap((key) => (key.startsWith(prefix + start) ? [key.slice(prefix.length)] : [])),
    wipe() {
      for (const key of mmkv.getAllKeys()) if (key.startsWith(prefix)) mmkv.remove(key);
    },
  };
}
