import { useApiQuery } from '@/platform/api';

export const useUnreadMessages = (): number =>
  useApiQuery('GET /threads/unread', {}, { isSaved: true }).data?.count ?? 0;
