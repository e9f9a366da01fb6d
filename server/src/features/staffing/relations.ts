// UNWRITTEN
import type { StaffingRelation } from '@treejobs/domain/staffing/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function staffingRelations(_services: Services): Relations<StaffingRelation> {
  return {};
}
