import {
  KIT_CATEGORIES,
  LISTING_MODES,
  type ListingMode,
  PRICE_UNITS,
} from '@treejobs/domain/listings/kinds';
import { UNITS_OF_MODE } from '@treejobs/domain/listings/price';
import { idsOf } from '@treejobs/domain/text/labels';
import { useState } from 'react';
import { AnyOf, FilterSheet } from '@/features/nearby/filter-parts';
import { usePoundsRange } from '@/features/nearby/use-pounds-range';
import { Chips } from '@/ui/chips';
import { Section } from '@/ui/section';
import { type Filters, NO_FILTERS } from './filters';

interface Props {
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

const unitsFor = (modes: ListingMode[]) =>
  idsOf(PRICE_UNITS).filter(
    (unit) => modes.length === 0 || modes.some((mode) => UNITS_OF_MODE[mode].includes(unit)),
  );

export function KitFilterSheet({ filters: applied, onApply, onClose }: Props) {
  const [filters, setFilters] = useState(applied);
  const { range, boxes } = usePoundsRange('Price', applied.minPricePence, applied.maxPricePence);
  const change = (changes: Partial<Filters>) => setFilters({ ...filters, ...changes });
  const units = unitsFor(filters.mode);
  const priceUnit = units.find((unit) => unit === filters.priceUnit) ?? units[0] ?? filters.priceUnit;
  return (
    <FilterSheet
      applyLabel="Show listings"
      maxMiles={filters.maxMiles}
      onTravel={(maxMiles) => change({ maxMiles })}
      onApply={
        range &&
        (() => onApply({ ...filters, priceUnit, minPricePence: range.min, maxPricePence: range.max }))
      }
      onClear={() => onApply(NO_FILTERS)}
      onClose={onClose}
    >
      <AnyOf
        title="Hire or sale"
        labels={LISTING_MODES}
        chosen={filters.mode}
        onChange={(mode) => change({ mode })}
      />
      <AnyOf
        title="Category"
        labels={KIT_CATEGORIES}
        chosen={filters.category}
        onChange={(category) => change({ category })}
      />
      <Section title="Price">
        {boxes}
        <Chips
          label="Price unit"
          options={units.map((id) => ({ id, label: PRICE_UNITS[id] }))}
          chosen={[priceUnit]}
          onPress={(unit) => change({ priceUnit: unit })}
        />
      </Section>
    </FilterSheet>
  );
}
