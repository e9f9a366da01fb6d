import type { Filters } from '@/features/jobs/filters';
import { Column } from '@/ui/layout';
import { Fact } from '@/ui/section';
import { describeFilters } from './wording';

export function SearchFacts({ filters, q, placeName }: { filters: Filters; q: string; placeName: string }) {
  return (
    <Column gap="xs">
      <Fact icon="pin">{`Within ${filters.maxMiles} miles of ${placeName}`}</Fact>
      <Fact icon="filter">{describeFilters(filters, q).join(' · ') || 'Any job'}</Fact>
    </Column>
  );
}
