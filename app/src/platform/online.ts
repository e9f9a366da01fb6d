import { onlineManager } from '@tanstack/react-query';
import { atom, useAtomValue } from 'jotai';
import { useSyncExternalStore } from 'react';

/** Whether the last read went unanswered, as it does on one bar of signal. */
export const isServerSilentAtom = atom(false);

/** Whether something on screen is a saved copy because the server failed to refresh it. */
export const hasRefreshFailedAtom = atom(false);

/** The device has no connection at all, so writes are disabled. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}

export function useIsShowingSavedData(): boolean {
  const isServerSilent = useAtomValue(isServerSilentAtom);
  return useIsOffline() || isServerSilent;
}
