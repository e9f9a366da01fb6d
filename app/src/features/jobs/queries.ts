import { useListed } from '@/features/nearby/use-listed';
import { useOrigin } from '@/features/nearby/use-origin';
import { useApiQuery } from '@/platform/api';

export function useJob(id: string) {
  return useApiQuery(
    'GET /jobs/{id}',
    { params: { id }, query: useOrigin().point },
    { isSaved: true, meanwhile: 'previous' },
  );
}

export const useListedCard = (id: string) => useListed('GET /jobs', id);
