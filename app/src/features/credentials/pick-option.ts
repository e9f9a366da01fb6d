import { type CredentialType, fullName, REQUIRABLE_TYPES } from '@treejobs/domain/credentials/catalogue';
import { CREDENTIAL_CATEGORIES } from '@treejobs/domain/credentials/kinds';
import { searchTypes } from '@treejobs/domain/credentials/names';
import type { PickOption } from '@/ui/form/select-field';

export function toPickOption(type: CredentialType): PickOption {
  return { id: type.id, label: fullName(type), detail: CREDENTIAL_CATEGORIES[type.category] };
}

/** For a `SelectField` of what a job may require. */
export const REQUIRABLE_CHOICES = {
  options: REQUIRABLE_TYPES.map(toPickOption),
  search: (typed: string) => searchTypes(typed, REQUIRABLE_TYPES).map(toPickOption),
};
