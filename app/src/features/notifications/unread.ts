import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useApiQuery, useWrite } from '@/platform/api';

const useUnread = () => useApiQuery('GET /notifications/unread', {}, { isSaved: true });

export const useUnreadNotifications = (): number => useUnread().data?.count ?? 0;

/** With no href it marks every notification. */
export const useMarkRead = () =>
  useWrite((api, href: string | undefined) => api('POST /notifications/read', { body: { href } }));

/** Seeing a screen reads what was sent about it, whether a push, an email or the tabs led there. */
export function useReadOnArrival(): void {
  const pathname = usePathname();
  const { data, dataUpdatedAt } = useUnread();
  const { mutate: markRead } = useMarkRead();
  const inView = data?.hrefs.find((href) => href.split('?')[0] === pathname);

  // biome-ignore lint/correctness/useExhaustiveDependencies: coming back to the app refetches, which is the time to look again
  useEffect(() => {
    if (inView && AppState.currentState !== 'background') markRead(inView);
  }, [inView, markRead, dataUpdatedAt]);
}
