import {
  BUDGET_UNITS,
  EMPLOYMENT_TYPES,
  EXPERIENCE_LEVELS,
  JOB_TYPES,
  SECTORS,
} from '@treejobs/domain/jobs/kinds';
import { optionsOf } from '@treejobs/domain/text/labels';
import { useState } from 'react';
import { useIsLocked } from '@/features/entitlements/queries';
import { AnyOf, FilterSheet } from '@/features/nearby/filter-parts';
import { usePoundsRange } from '@/features/nearby/use-pounds-range';
import { Chips } from '@/ui/chips';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { TickRow } from '@/ui/tick-row';
import { type Filters, NO_FILTERS } from './filters';

interface Props {
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

export function JobFilterSheet({ filters: applied, onApply, onClose }: Props) {
  const [filters, setFilters] = useState(applied);
  const isLocked = useIsLocked('jobDetails');
  const { range, boxes } = usePoundsRange('Budget', applied.minBudgetPence, applied.maxBudgetPence);
  const change = (changes: Partial<Filters>) => setFilters({ ...filters, ...changes });
  return (
    <FilterSheet
      applyLabel="Show jobs"
      maxMiles={filters.maxMiles}
      onTravel={(maxMiles) => change({ maxMiles })}
      onApply={range && (() => onApply({ ...filters, minBudgetPence: range.min, maxBudgetPence: range.max }))}
      onClear={() => onApply(NO_FILTERS)}
      onClose={onClose}
    >
      {!isLocked && (
        <TickRow
          label="Jobs I qualify for"
          detail="Your tickets and insurance meet everything that the job asks for."
          isTicked={!!filters.qualified}
          onPress={() => change({ qualified: !filters.qualified })}
        />
      )}
      <Section title="Budget">
        {boxes}
        <Chips
          label="Budget unit"
          options={optionsOf(BUDGET_UNITS)}
          chosen={[filters.budgetUnit]}
          onPress={(budgetUnit) => change({ budgetUnit })}
        />
        <Text variant="detail">Hourly and daily rates are compared at eight hours a day.</Text>
      </Section>
      <AnyOf
        title="Employment type"
        labels={EMPLOYMENT_TYPES}
        chosen={filters.employmentType}
        onChange={(employmentType) => change({ employmentType })}
      />
      <AnyOf
        title="Experience"
        labels={EXPERIENCE_LEVELS}
        chosen={filters.experience}
        onChange={(experience) => change({ experience })}
      />
      <AnyOf
        title="Sector"
        labels={SECTORS}
        chosen={filters.sector}
        onChange={(sector) => change({ sector })}
      />
      <AnyOf
        title="Job type"
        labels={JOB_TYPES}
        chosen={filters.jobType}
        onChange={(jobType) => change({ jobType })}
      />
    </FilterSheet>
  );
}
