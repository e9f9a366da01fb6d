import { TRADE_ROLES } from '@treejobs/domain/accounts/roles';
import { COMMON_SERVICES } from '@treejobs/domain/businesses/card';
import { useForm } from 'react-hook-form';
import { REQUIRABLE_CHOICES } from '@/features/credentials/pick-option';
import { AnyOf, FilterSheet } from '@/features/nearby/filter-parts';
import { Chips, type Option } from '@/ui/chips';
import { SelectField } from '@/ui/form/select-field';
import { Section } from '@/ui/section';
import { type Filters, NO_FILTERS, type Side } from './filters';

const SERVICES = COMMON_SERVICES.map((service) => ({ id: service, label: service }));
const RATINGS = ['3', '4', '4.5'].map((stars) => ({ id: stars, label: `${stars} stars or more` }));

interface OneOrAnyProps {
  title: string;
  options: Option[];
  chosen: string;
  onChange: (chosen: string) => void;
}

function OneOrAny({ title, options, chosen, onChange }: OneOrAnyProps) {
  return (
    <Section title={title}>
      <Chips
        label={title}
        options={[{ id: '', label: 'Any' }, ...options]}
        chosen={[chosen]}
        onPress={onChange}
      />
    </Section>
  );
}

interface Props {
  side: Side;
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

export function DirectoryFilterSheet({ side, filters: applied, onApply, onClose }: Props) {
  const { control, watch, setValue } = useForm({ defaultValues: applied });
  const filters = watch();
  return (
    <FilterSheet
      applyLabel={`Show ${side}`}
      maxMiles={filters.maxMiles}
      onTravel={(miles) => setValue('maxMiles', miles)}
      onApply={() => onApply(filters)}
      onClear={() => onApply(NO_FILTERS)}
      onClose={onClose}
    >
      {side === 'workers' ? (
        <>
          <AnyOf
            title="Trade role"
            labels={TRADE_ROLES}
            chosen={filters.tradeRoles}
            onChange={(roles) => setValue('tradeRoles', roles)}
          />
          <Section title="Tickets">
            <SelectField
              control={control}
              name="tickets"
              label="Must hold"
              placeholder="Any"
              hint="All of these, in date, under any name that covers them. Tickets are self-declared."
              {...REQUIRABLE_CHOICES}
            />
          </Section>
        </>
      ) : (
        <OneOrAny
          title="Service"
          options={SERVICES}
          chosen={filters.service}
          onChange={(service) => setValue('service', service)}
        />
      )}
      <OneOrAny
        title="Rating"
        options={RATINGS}
        chosen={filters.minRating}
        onChange={(stars) => setValue('minRating', stars)}
      />
    </FilterSheet>
  );
}
