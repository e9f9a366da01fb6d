import { useApiQuery, usePagedQuery } from '@/platform/api';

export const useMatches = (id: string, maxMiles: number) =>
  useApiQuery('GET /jobs/{id}/matches', { params: { id }, query: { maxMiles } }, { meanwhile: 'previous' });

export const useInvitees = (id: string) => useApiQuery('GET /jobs/{id}/invitations', { params: { id } });

export const useMyInvitations = () => usePagedQuery('GET /job-invitations', {});

export const useBrief = (id: string) =>
  useApiQuery('GET /jobs/{id}/brief', { params: { id } }, { isSaved: true });

export const useMyBriefs = () => useApiQuery('GET /site-briefs', {}, { isSaved: true });
