import {
  formatPence,
  MAX_PENCE,
  POUNDS_EXPECTED,
  parsePounds,
  toTypedPounds,
} from '@treejobs/domain/money/pence';
import { useState } from 'react';
import { Field, FieldPair } from '@/ui/form/field';
import { Input } from '@/ui/input';
import { Text } from '@/ui/text';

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
