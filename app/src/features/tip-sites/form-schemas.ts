import { TipSiteFields } from '@treejobs/domain/tip-sites/contract';

export const formSchemas = { TipSite: TipSiteFields };
