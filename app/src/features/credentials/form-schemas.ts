import { CredentialFields } from '@treejobs/domain/credentials/contract';

export const formSchemas = { Credential: CredentialFields };
