import { useApiQuery } from '@/platform/api';

/** Saved, so that the QR code can be shown on a site with no signal. It is public in any case. */
export const useBusiness = (id: string) =>
  useApiQuery('GET /businesses/{id}', { params: { id } }, { isSaved: true });
