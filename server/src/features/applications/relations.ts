import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function applicationRelations(
  _services: Services,
): Relations<'jobApplicant' | 'applicant' | 'applicationHirer' | 'scanReviewer'> {
  return {} as never; // UNWRITTEN
}
