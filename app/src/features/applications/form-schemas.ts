import { ApplicationMessage, CancelReason } from '@treejobs/domain/applications/contract';

export const formSchemas = { ApplicationMessage, CancelReason };
