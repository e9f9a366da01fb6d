import { DAY_MS } from '../../platform/clock';
import { type Config, siteUrl } from '../../platform/config';
import type { Mail } from '../../platform/mail/mail';

export const CODE_LIFE_MINUTES = 10;
/** A notice to an address that we no longer hold waits encrypted, for as long as mail is retried. */
export const NOTICE_LIFE_MS = 2 * DAY_MS;

type Words = Omit<Mail, 'to'>;

const words = (subject: string, ...paragraphs: string[]): Words => ({
  subject,
  text: paragraphs.join('\n\n'),
});

const CODE_TERMS = `It works once, for ${CODE_LIFE_MINUTES} minutes. Never give it to anyone else.`;
const IF_NOT_YOU = "If this wasn't you, there is nothing to do.";

export const registrationCode = (code: string) =>
  words('Your Tree Jobs code', `Your code to finish registering is ${code}`, CODE_TERMS, IF_NOT_YOU);

export const resetCode = (code: string) =>
  words(
    'Reset your Tree Jobs password',
    `Your code to set a new password is ${code}`,
    CODE_TERMS,
    IF_NOT_YOU,
  );

export const ALREADY_REGISTERED = words(
  'You already have a Tree Jobs account',
  'Someone tried to register with this address, which already has an account.',
  'Sign in instead. If you have forgotten your password, you can set a new one from the sign-in screen.',
  IF_NOT_YOU,
);

export const NOT_REGISTERED = words(
  'No Tree Jobs account at this address',
  'Someone asked to reset the password for this address, but it has no account.',
  'You may have registered with another address. Otherwise, register to get started.',
  IF_NOT_YOU,
);

export const PASSWORD_CHANGED = words(
  'Your Tree Jobs password was changed',
  'The password for your account has just been changed.',
  "If this wasn't you, set a new one from the sign-in screen now. That signs out every other device.",
);

export const emailChangeCode = (code: string) =>
  words(
    'Confirm your new Tree Jobs address',
    `Your code to move your account to this address is ${code}`,
    CODE_TERMS,
    IF_NOT_YOU,
  );

export const ADDRESS_TAKEN = words(
  'This address already has a Tree Jobs account',
  'Someone asked to move their account to this address, which has an account of its own. Nothing has changed.',
  'To use it for another account, first delete this one or give it a different address.',
  IF_NOT_YOU,
);

export const emailChanged = (config: Config, newAddress: string) =>
  words(
    'Your Tree Jobs address was changed',
    `Your account now signs in with ${newAddress}, and this address gets no more of its email.`,
    `If this wasn't you, someone knows your password. Tell us at once:\n${siteUrl(config, '/contact')}`,
  );

export const ACCOUNT_DELETED = words(
  'Your Tree Jobs account has been deleted',
  'Your account, your records and your files have been deleted, and any card billing has been stopped.',
  'A plan bought through the App Store or Google Play carries on until you cancel it there.',
);
