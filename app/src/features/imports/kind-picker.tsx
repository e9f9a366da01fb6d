import { CREDENTIAL_TYPES } from '@treejobs/domain/credentials/catalogue';
import { CREDENTIAL_CATEGORIES } from '@treejobs/domain/credentials/kinds';
import { searchTypes } from '@treejobs/domain/credentials/names';
import { asWritten } from '@treejobs/domain/imports/naming';
import { optionsOf } from '@treejobs/domain/text/labels';
import { toPickOption } from '@/features/credentials/pick-option';
import { Picker } from './picker';

const AS_WRITTEN = optionsOf(CREDENTIAL_CATEGORIES).map(({ id, label }) => ({
  id: asWritten(id),
  label: `As written, under ${label}`,
}));
const OPTIONS = [...AS_WRITTEN, ...CREDENTIAL_TYPES.map(toPickOption)];

export function KindPicker({
  label,
  value = '',
  onPick,
}: {
  label: string;
  value?: string;
  onPick: (id: string) => void;
}) {
  return (
    <Picker
      label={label}
      placeholder="Search the list, or keep it as written"
      value={value}
      options={OPTIONS}
      search={(typed) => [...searchTypes(typed).map(toPickOption), ...AS_WRITTEN]}
      onPick={onPick}
    />
  );
}
