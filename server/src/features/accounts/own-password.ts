import { invalidInput } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { emailOf } from './people';
import { withPassword } from './sign-in';

/** A signed-in person's answer to "Your password". */
export interface Confirmation {
  userId: string;
  password: string;
  ip: string;
}

/** Does `act` in a transaction that holds the person's row, if the password is theirs. It is given their address. */
export async function withOwnPassword<Result>(
  services: Services,
  { userId, ...attempt }: Confirmation,
  act: (inside: Services, email: string) => Promise<Result>,
): Promise<Result> {
  const ifWrong = invalidInput({ field: 'password', message: "That isn't your password." });
  const email = await emailOf(services.db, userId);
  return withPassword(services, { ...attempt, email }, ifWrong, (inside, matchedId) => {
    // The address may have passed to another account since it was read.
    if (matchedId !== userId) throw ifWrong;
    return act(inside, email);
  });
}
