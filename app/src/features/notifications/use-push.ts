import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useApiQuery } from '@/platform/api';
import { useIsOffline } from '@/platform/online';
import { push } from '@/platform/push';
import { useApi, useSession } from '@/platform/session';
import { syncDevice } from './device';
import { useReadOnArrival } from './unread';

/** Tokens and permissions change while the app is away, so it checks each time that it comes back. */
function useRegistration(): void {
  const api = useApi();
  const store = useSession()?.store;
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!store || isOffline) return;
    void syncDevice(api, store);
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void syncDevice(api, store);
    });
    return () => returns.remove();
  }, [api, store, isOffline]);
}

function useTaps(): void {
  const queries = useQueryClient();
  const pathname = usePathname();
  const isShowing = useEffectEvent((href: string) => href === pathname);
  // On a cold start there are no screens to open until it is known who is signed in.
  const hasScreens = useApiQuery('GET /me', {}, { isSaved: true }).data !== undefined;
  useEffect(() => {
    if (!hasScreens) return;
    const refresh = () => void queries.invalidateQueries();
    return push.listen({
      isShowing: (href) => isShowing(href),
      onArrival: refresh,
      onTap(href) {
        refresh();
        if (!isShowing(href)) router.push(href);
      },
    });
  }, [hasScreens, queries]);
}

export function usePush(): void {
  useRegistration();
  useTaps();
  useReadOnArrival();
}
