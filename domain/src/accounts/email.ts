import { type } from 'arktype';

const emailAddress = type('string.email <= 254');

export const email = type('string')
  .describe('an email address')
  .pipe((typed, ctx) => {
    const address = typed.trim().toLowerCase();
    const isValid = address.length <= 254 && emailAddress.allows(address);
    return isValid ? address : ctx.error({ message: 'Enter an email address, like name@example.com.' });
  });
