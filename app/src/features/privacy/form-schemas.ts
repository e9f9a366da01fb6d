import { AccountDeletion, BusinessClosure, EmailChange } from '@treejobs/domain/privacy/contract';

export const formSchemas = { AccountDeletion, BusinessClosure, EmailChange };
