import {
  ForgottenPassword,
  PasswordChange,
  PasswordReset,
  Profile,
  Registration,
  SignIn,
  Verification,
} from '@treejobs/domain/accounts/contract';
import { BusinessName } from '@treejobs/domain/businesses/contract';

export const formSchemas = {
  Registration,
  SignIn,
  Verification,
  ForgottenPassword,
  PasswordReset,
  PasswordChange,
  /** The business's name is in the form only while one is being started. */
  Profile: Profile.merge(BusinessName.partial()),
};
