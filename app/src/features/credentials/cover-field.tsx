import { formatCover, parseCover } from '@treejobs/domain/credentials/cover';
import { formatPence } from '@treejobs/domain/money/pence';
import { type FieldValues, useController } from 'react-hook-form';
import { Chips } from '@/ui/chips';
import type { FieldProps } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

const USUAL_SUMS = ['1m', '2m', '5m', '10m'].map((id) => ({ id, label: `£${id}` }));

export const toTypedCover = (pence?: number | null) => (pence ? formatCover(pence).replace('£', '') : '');

/** A sum insured, tapped from the usual ones or typed. It is spelt out in full, where a lost nought shows. */
export function CoverField<Values extends FieldValues>({
  disabled,
  hint,
  ...props
}: FieldProps<Values> & { disabled?: boolean }) {
  const { field } = useController(props);
  const pence = parseCover(field.value);
  const chosen = toTypedCover(pence);
  return (
    <Column gap="sm">
      <TextField
        {...props}
        hint={[pence && `${formatPence(pence)}.`, hint].filter(Boolean).join(' ')}
        before={<Text>£</Text>}
        placeholder={disabled ? 'None' : '5m or 5,000,000'}
        readOnly={disabled}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {!disabled && (
        <Chips
          label="Usual sums"
          options={USUAL_SUMS}
          chosen={[chosen]}
          onPress={(sum) => field.onChange(sum === chosen ? '' : sum)}
        />
      )}
    </Column>
  );
}
