import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect, Stack, usePathname } from 'expo-router';
import { useAtomValue } from 'jotai';
import { lazy, Suspense, useEffect, useState } from 'react';
import { View } from 'react-native';
import { MeContext } from '@/features/accounts/me';
import { useRefreshOnPlanChange } from '@/features/entitlements/queries';
import { useLiveConnection } from '@/features/messages/use-live-connection';
import { usePush } from '@/features/notifications/use-push';
import { useOfflineReadiness } from '@/features/offline/use-offline-readiness';
import { useApiQuery } from '@/platform/api';
import { createQueryClient, saveQueries } from '@/platform/query-cache';
import { useSession, wasSessionEndedAtom } from '@/platform/session';
import type { Store } from '@/platform/storage';
import { Awaiting } from '@/ui/loaded';
import { Body, Screen } from '@/ui/screen';
import { useIsWide } from '@/ui/theme';
import { returnPath } from './return-path';
import { SideBar } from './side-bar';

const SetupScreen = lazy(() => import('@/features/accounts/setup-screen'));

function Shell() {
  const query = useApiQuery('GET /me', {}, { isSaved: true });
  const isWide = useIsWide();
  useRefreshOnPlanChange();
  useLiveConnection();
  usePush();
  useOfflineReadiness();

  const me = query.data;
  if (!me) {
    return (
      <Screen title="Tree Jobs">
        <Body>
          <Awaiting query={query} />
        </Body>
      </Screen>
    );
  }
  return (
    <MeContext value={me}>
      {me.accountType && me.displayName && me.postcode ? (
        <View style={{ flex: 1, flexDirection: 'row' }}>
          {isWide && <SideBar me={me} />}
          <Stack screenOptions={{ headerShown: false }} />
        </View>
      ) : (
        // Drawn in place of whatever was asked for, so that finishing it leads straight there.
        <Suspense>
          <SetupScreen />
        </Suspense>
      )}
    </MeContext>
  );
}

function Account({ store }: { store: Store }) {
  const [queries] = useState(() => createQueryClient(store));
  useEffect(() => saveQueries(queries, store), [queries, store]);
  useEffect(() => returnPath.forget(), []);
  return (
    <QueryClientProvider client={queries}>
      <Shell />
    </QueryClientProvider>
  );
}

export function SignedInLayout() {
  const session = useSession();
  const wasSessionEnded = useAtomValue(wasSessionEndedAtom);
  const pathname = usePathname();
  const [arrivedSignedOutAt] = useState(session ? undefined : pathname);

  useEffect(() => {
    if (arrivedSignedOutAt) returnPath.remember(arrivedSignedOutAt);
  }, [arrivedSignedOutAt]);

  if (!session) return <Redirect href={wasSessionEnded ? '/sign-in' : '/welcome'} />;
  // The key gives each account a cache and screens of its own.
  return <Account key={session.userId} store={session.store} />;
}
