import {
  formatPence,
  MAX_PENCE,
  POUNDS_EXPECTED,
  parsePounds,
  toTypedPounds,
} from '@treejobs/domain/money/pence';
import { type Labels, optionsOf } from '@treejobs/domain/text/labels';
import { type ReactNode, useState } from 'react';
import { Button } from '@/ui/button';
import { Chips, toggled } from '@/ui/chips';
import { Field, FieldPair } from '@/ui/form/field';
import { Input } from '@/ui/input';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const TRAVEL_OPTIONS = [5, 10, 15, 25, 50, 100, 200].map((miles) => ({
  id: String(miles),
  label: `${miles} miles`,
}));

interface SheetProps {
  /** "Show jobs". */
  applyLabel: string;
  maxMiles: number;
  onTravel: (maxMiles: number) => void;
  /** Left out while something typed is wrong. */
  onApply: (() => void) | undefined;
  onClear: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FilterSheet({
  applyLabel,
  maxMiles,
  onTravel,
  onApply,
  onClear,
  onClose,
  children,
}: SheetProps) {
  const thenClose = (action?: () => void) => () => {
    action?.();
    onClose();
  };
  const footer = (
    <Row wrap>
      <Button label="Clear all" onPress={thenClose(onClear)} />
      <Button grow kind="primary" label={applyLabel} disabled={!onApply} onPress={thenClose(onApply)} />
    </Row>
  );
  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      <Section title="Maximum travel">
        <Chips
          label="Maximum travel"
          options={TRAVEL_OPTIONS}
          chosen={[String(maxMiles)]}
          onPress={(miles) => onTravel(Number(miles))}
        />
      </Section>
      {children}
    </Sheet>
  );
}

interface AnyOfProps<Id extends string> {
  title: string;
  labels: Labels<Id>;
  chosen: Id[];
  onChange: (chosen: Id[]) => void;
}

export function AnyOf<Id extends string>({ title, labels, chosen, onChange }: AnyOfProps<Id>) {
  return (
    <Section title={title}>
      <Chips
        isMultiple
        label={title}
        options={optionsOf(labels)}
        chosen={chosen}
        onPress={(id) => onChange(toggled(chosen, id))}
      />
    </Section>
  );
}

const toTyped = (pence: number | undefined) => (pence === undefined ? '' : toTypedPounds(pence));

function readAmount(typed: string): { pence?: number; error?: string } {
  if (typed.trim() === '') return {};
  const pence = parsePounds(typed);
  if (pence === undefined) return { error: POUNDS_EXPECTED };
  return pence > MAX_PENCE ? { error: `Enter ${formatPence(MAX_PENCE)} or less.` } : { pence };
}

/** From and To boxes for pounds. `range` is undefined while either is wrong. */
export function usePoundsRange(name: string, minPence: number | undefined, maxPence: number | undefined) {
  const [typed, setTyped] = useState({ From: toTyped(minPence), To: toTyped(maxPence) });
  const min = readAmount(typed.From);
  const max = readAmount(typed.To);
  const isReversed = (min.pence ?? 0) > (max.pence ?? MAX_PENCE);
  const maxError = max.error ?? (isReversed ? "This can't be below the lower figure." : undefined);

  const box = (end: keyof typeof typed, error: string | undefined) => (
    <Field label={end} error={error}>
      <Input
        aria-label={`${name} ${end.toLowerCase()}`}
        before={<Text>£</Text>}
        inputMode="decimal"
        placeholder="Any"
        isInvalid={!!error}
        value={typed[end]}
        onChangeText={(text) => setTyped({ ...typed, [end]: text })}
      />
    </Field>
  );
  return {
    range: (min.error ?? maxError) ? undefined : { min: min.pence, max: max.pence },
    boxes: (
      <FieldPair>
        {box('From', min.error)}
        {box('To', maxError)}
      </FieldPair>
    ),
  };
}
