import { Nickname, PastedInvite } from '@treejobs/domain/connections/contract';

export const formSchemas = { Nickname, PastedInvite };
