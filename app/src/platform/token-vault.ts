import * as SecureStore from 'expo-secure-store';

export interface TokenVault {
  read(): string | null;
  write(token: string | null): void;
  /** Tells of a change made by another window of the app. */
  watch(onChange: () => void): void;
}

const KEY = 'session';

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItem(KEY) || null,
  write: (token) => SecureStore.setItem(KEY, token ?? ''),
  watch: () => undefined,
};
