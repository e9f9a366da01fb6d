/**
 * The only module of the app that loads arktype. Forms import it on demand, which keeps the
 * validators in one chunk of their own and out of the first screen's bundle.
 */
import {
  ForgottenPassword,
  PasswordChange,
  PasswordReset,
  Profile,
  Registration,
  SignIn,
  Verification,
} from '@treejobs/domain/accounts/contract';
import { typedPounds } from '@treejobs/domain/api/fields';
import { ApplicationMessage, CancelReason } from '@treejobs/domain/applications/contract';
import { BusinessName } from '@treejobs/domain/businesses/contract';
import { CredentialFields } from '@treejobs/domain/credentials/contract';
import { JobFields } from '@treejobs/domain/jobs/contract';

export const schemas = {
  Registration,
  SignIn,
  Verification,
  ForgottenPassword,
  PasswordReset,
  PasswordChange,
  /** The business's name is in the form only while one is being started. */
  Profile: Profile.merge(BusinessName.partial()),
  BusinessName,
  ApplicationMessage,
  CancelReason,
  Credential: CredentialFields,
  Job: JobFields.merge({ budgetPence: typedPounds }),
};

export type SchemaName = keyof typeof schemas;
export type Parsed<Name extends SchemaName> = (typeof schemas)[Name]['infer'];
