import { useApiQuery, usePagedQuery } from '@/platform/api';

export const useMatches = (id: string, maxMiles: number, enabled = true) =>
  useApiQuery(
    'GET /jobs/{id}/matches',
    { params: { id }, query: { maxMiles } },
    { enabled, meanwhile: 'previous' },
  );

export const useInvitees = (id: string, enabled = true) =>
  useApiQuery('GET /jobs/{id}/invitations', { params: { id } }, { enabled });

export const useMyInvitations = () => usePagedQuery('GET /job-invitations', {});

export const useBrief = (id: string) =>
  useApiQuery('GET /jobs/{id}/brief', { params: { id } }, { isSaved: true });

export const useMyBriefs = () => useApiQuery('GET /site-briefs', {}, { isSaved: true });
