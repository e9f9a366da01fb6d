import { useState } from 'react';
import { useIsOffline } from '@/platform/online';

/** The spinner shows for a pull, not for every refresh in the background. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const [isPulled, setPulled] = useState(false);
  const isOffline = useIsOffline();
  return {
    refreshing: isPulled && !isOffline,
    onRefresh() {
      setPulled(true);
      void refresh?.().finally(() => setPulled(false));
    },
  };
}
