import { useIsLocked } from '@/features/entitlements/queries';
import { usePreference } from '@/platform/use-preference';
import { type Filters, NO_FILTERS } from './filters';

/** The Jobs screen's filters. "Jobs I qualify for" waits out a lapsed plan, so that the list still loads. */
export function useJobFilters(): [Filters, (filters: Filters) => void] {
  const [filters, setFilters] = usePreference('job-filters', NO_FILTERS);
  return [useIsLocked('jobDetails') ? { ...filters, qualified: false } : filters, setFilters];
}
