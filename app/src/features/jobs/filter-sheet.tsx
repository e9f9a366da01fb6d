import {
  BUDGET_UNITS,
  EMPLOYMENT_TYPES,
  EXPERIENCE_LEVELS,
  JOB_TYPES,
  SECTORS,
} from '@treejobs/domain/jobs/kinds';
import {
  formatPence,
  MAX_PENCE,
  POUNDS_EXPECTED,
  parsePounds,
  toTypedPounds,
} from '@treejobs/domain/money/pence';
import { type Labels, optionsOf } from '@treejobs/domain/text/labels';
import { useState } from 'react';
import { Button } from '@/ui/button';
import { Chips, toggled } from '@/ui/chips';
import { Field, FieldPair } from '@/ui/form/field';
import { Input } from '@/ui/input';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { type Filters, NO_FILTERS } from './filters';

const TRAVEL_OPTIONS = [5, 10, 15, 25, 50, 75, 100, 200].map((miles) => ({
  id: String(miles),
  label: `${miles} miles`,
}));

const toTyped = (pence: number | undefined) => (pence === undefined ? '' : toTypedPounds(pence));

function readBudget(typed: string): { pence?: number; error?: string } {
  if (typed.trim() === '') return {};
  const pence = parsePounds(typed);
  if (pence === undefined) return { error: POUNDS_EXPECTED };
  return pence > MAX_PENCE ? { error: `Enter ${formatPence(MAX_PENCE)} or less.` } : { pence };
}

interface Props {
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters: applied, onApply, onClose }: Props) {
  const [filters, setFilters] = useState(applied);
  const [budget, setBudget] = useState({
    From: toTyped(applied.minBudgetPence),
    To: toTyped(applied.maxBudgetPence),
  });
  const change = (changes: Partial<Filters>) => setFilters({ ...filters, ...changes });

  const min = readBudget(budget.From);
  const max = readBudget(budget.To);
  const isReversed = (min.pence ?? 0) > (max.pence ?? MAX_PENCE);
  const maxError = max.error ?? (isReversed ? "This can't be below the lower figure." : undefined);

  const anyOf = (
    title: string,
    name: 'sector' | 'jobType' | 'employmentType' | 'experience',
    labels: Labels,
  ) => (
    <Section title={title}>
      <Chips
        isMultiple
        label={title}
        options={optionsOf(labels)}
        chosen={filters[name]}
        onPress={(id) => change({ [name]: toggled<string>(filters[name], id) })}
      />
    </Section>
  );
  const amount = (end: keyof typeof budget, error: string | undefined) => (
    <Field label={end} error={error}>
      <Input
        aria-label={`Budget ${end.toLowerCase()}`}
        before={<Text>£</Text>}
        inputMode="decimal"
        placeholder="Any"
        isInvalid={!!error}
        value={budget[end]}
        onChangeText={(typed) => setBudget({ ...budget, [end]: typed })}
      />
    </Field>
  );
  const footer = (
    <Row wrap>
      <Button label="Clear all" onPress={() => onApply(NO_FILTERS)} />
      <Button
        grow
        kind="primary"
        label="Show jobs"
        disabled={!!(min.error ?? maxError)}
        onPress={() => onApply({ ...filters, minBudgetPence: min.pence, maxBudgetPence: max.pence })}
      />
    </Row>
  );

  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      <Section title="Maximum travel">
        <Chips
          label="Maximum travel"
          options={TRAVEL_OPTIONS}
          chosen={[String(filters.maxMiles)]}
          onPress={(miles) => change({ maxMiles: Number(miles) })}
        />
      </Section>
      <Section title="Budget">
        <FieldPair>
          {amount('From', min.error)}
          {amount('To', maxError)}
        </FieldPair>
        <Chips
          label="Budget unit"
          options={optionsOf(BUDGET_UNITS)}
          chosen={[filters.budgetUnit]}
          onPress={(budgetUnit) => change({ budgetUnit })}
        />
        <Text variant="detail">Hourly and daily rates are compared at eight hours a day.</Text>
      </Section>
      {anyOf('Employment type', 'employmentType', EMPLOYMENT_TYPES)}
      {anyOf('Experience', 'experience', EXPERIENCE_LEVELS)}
      {anyOf('Sector', 'sector', SECTORS)}
      {anyOf('Job type', 'jobType', JOB_TYPES)}
    </Sheet>
  );
}
