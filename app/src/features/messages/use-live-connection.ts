import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useIsOffline } from '@/platform/online';
import { useChat } from './use-chat';

/** The app is at the front, with a connection. */
export function useIsInUse(): boolean {
  const isAtFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return !useIsOffline() && isAtFront;
}

export function useLiveConnection(): void {
  const chat = useChat();
  const isInUse = useIsInUse();
  useEffect(() => chat.run({ isInUse }), [chat, isInUse]);
  useEffect(() => chat.stop, [chat]);
}
