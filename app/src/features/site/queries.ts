import { useApiQuery } from '@/platform/api';

export const useSite = () => useApiQuery('GET /site', {}, { isSaved: true });
