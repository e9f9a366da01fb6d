import { useApiQuery } from '@/platform/api';

export const useTeam = (id: string) => useApiQuery('GET /businesses/{id}/team', { params: { id } });

export const useMyInvitations = () => useApiQuery('GET /team-invitations', {});
