import { BriefFields } from '@treejobs/domain/staffing/contract';

export const formSchemas = { SiteBrief: BriefFields };
