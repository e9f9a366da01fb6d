import { type Labels, optionsOf } from '@treejobs/domain/text/labels';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Chips, toggled } from '@/ui/chips';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';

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
