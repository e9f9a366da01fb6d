import { type CredentialType, fullName } from '@treejobs/domain/credentials/catalogue';
import { CREDENTIAL_CATEGORIES } from '@treejobs/domain/credentials/kinds';
import type { PickOption } from '@/ui/form/select-field';

export function toPickOption(type: CredentialType): PickOption {
  return { id: type.id, label: fullName(type), detail: CREDENTIAL_CATEGORIES[type.category] };
}
