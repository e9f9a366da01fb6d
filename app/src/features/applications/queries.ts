import { usePagedQuery } from '@/platform/api';

export const useMyApplications = () => usePagedQuery('GET /applications', {}, { isSaved: true });
