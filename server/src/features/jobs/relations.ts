import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function jobRelations(_services: Services): Relations<'jobHirer' | 'jobViewer'> {
  return {} as never; // UNWRITTEN
}
