import type { ErrorBoundaryProps } from 'expo-router';
import { Platform, View } from 'react-native';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { useColours } from '@/ui/theme';

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="search"
        title="There's nothing at this address"
        message="The link may be old or mistyped."
      >
        <Button kind="primary" label="Go to Jobs" href="/jobs" />
      </EmptyState>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  // In a browser the usual cause is a screen whose code didn't download, which only a reload fetches again.
  const recover = Platform.OS === 'web' ? () => location.reload() : retry;
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: useColours().ground }}>
      <EmptyState
        icon="alert"
        title="That screen didn't open"
        message="Check your signal and try again. Your drafts are kept."
      >
        <Button kind="primary" label="Try again" onPress={recover} />
      </EmptyState>
    </View>
  );
}
