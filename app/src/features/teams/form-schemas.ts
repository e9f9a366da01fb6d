import { InvitationFields, MemberFields } from '@treejobs/domain/teams/contract';

export const formSchemas = { InvitationFields, MemberFields };
