import { GrantFields, ProfileClearing, TakeDownReason } from '@treejobs/domain/admin/contract';
import { ReportFields } from '@treejobs/domain/moderation/contract';

export const formSchemas = { ReportFields, TakeDownReason, ProfileClearing, GrantFields };
