import { useForm } from 'react-hook-form';
import { type PickOption, SelectField } from '@/ui/form/select-field';

interface Props {
  label: string;
  hint?: string;
  placeholder?: string;
  value: string | string[];
  options: PickOption[];
  search?: (typed: string) => PickOption[];
  onPick: (id: string) => void;
}

/** A pick list whose choice takes effect at once, with no form around it. */
export function Picker({ value, ...field }: Props) {
  const { control } = useForm({ values: { value } });
  return <SelectField control={control} name="value" {...field} />;
}
