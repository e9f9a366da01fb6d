import type { Point } from '@treejobs/domain/geo/distance';
import { useListed } from '@/features/nearby/use-listed';
import { useOrigin } from '@/features/nearby/use-origin';
import { useApiQuery } from '@/platform/api';

export const jobRequest = (id: string, from: Point) => ({ params: { id }, query: from });

export function useJob(id: string) {
  return useApiQuery('GET /jobs/{id}', jobRequest(id, useOrigin().point), {
    isSaved: true,
    meanwhile: 'previous',
  });
}

export const useListedCard = (id: string) => useListed('GET /jobs', id);
