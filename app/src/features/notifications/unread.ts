import { focusManager } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useApiQuery, useWrite } from '@/platform/api';

const useUnread = () => useApiQuery('GET /notifications/unread', {}, { isSaved: true });

export const useUnreadNotifications = (): number => useUnread().data?.count ?? 0;

/** With no href it marks every notification. */
export const useMarkRead = () =>
  useWrite((api, href: string | undefined) => api('POST /notifications/read', { body: { href } }));

/** Seeing a screen reads what was sent about it, whether a push, an email or the tabs led there. */
export function useReadOnArrival(): void {
  const pathname = usePathname();
  const isInUse = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { mutate: markRead } = useMarkRead();
  const inView = useUnread().data?.hrefs.find((href) => href.split('?')[0] === pathname);
  useEffect(() => {
    if (inView && isInUse) markRead(inView);
  }, [inView, isInUse, markRead]);
}
