import { OPEN_STATUSES } from '@treejobs/domain/applications/transitions';
import { useMe } from '@/features/accounts/me';
import { useIsLocked } from '@/features/entitlements/queries';
import { useApiQuery, usePagedQuery } from '@/platform/api';

export function useMayHire(): boolean {
  const isLocked = useIsLocked('manageApplicants');
  return useMe().business?.permissions.manageApplicants === true && !isLocked;
}

/** Whether any applicant has yet to be accepted or rejected. */
export function useIsAnyoneWaiting(id: string, enabled: boolean): boolean {
  const query = { status: OPEN_STATUSES.join(), limit: 1 };
  const { data } = useApiQuery('GET /jobs/{id}/applications', { params: { id }, query }, { enabled });
  return enabled && data?.items.length !== 0;
}

export const useMatches = (id: string, maxMiles: number, enabled = true) =>
  useApiQuery(
    'GET /jobs/{id}/matches',
    { params: { id }, query: { maxMiles } },
    { enabled, meanwhile: 'previous' },
  );

export const useInvitees = (id: string, enabled = true) =>
  useApiQuery('GET /jobs/{id}/invitations', { params: { id } }, { enabled });

export const useMyInvitations = () => usePagedQuery('GET /job-invitations', {}, { isSaved: true });

export const useBrief = (id: string) =>
  useApiQuery('GET /jobs/{id}/brief', { params: { id } }, { isSaved: true });

export const useMyBriefs = () => useApiQuery('GET /site-briefs', {}, { isSaved: true });
