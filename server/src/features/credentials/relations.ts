import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function credentialRelations(_services: Services): Relations<'credentialOwner'> {
  return {} as never; // UNWRITTEN
}
