import { day } from '@treejobs/domain/api/fields';
import { CredentialFields } from '@treejobs/domain/credentials/contract';
import { type } from 'arktype';

export const formSchemas = {
  Credential: CredentialFields,
  Inspection: CredentialFields.pick('examiner', 'lolerDueOn', 'fileUrl').merge({ examinedOn: day }),
  Refresher: type({ refreshedOn: day }),
};
