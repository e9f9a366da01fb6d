import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function mediaRelations(_services: Services): Relations<'scanOwner'> {
  return {} as never; // UNWRITTEN
}
