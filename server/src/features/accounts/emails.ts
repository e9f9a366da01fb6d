import type { Mail } from '../../platform/mail/mail';

export const CODE_LIFE_MINUTES = 10;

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
