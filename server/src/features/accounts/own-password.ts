import { inTransaction } from '../../platform/database/transaction';
import { invalidInput } from '../../platform/http/refusal';
import type { Services } from '../../services';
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
  const { email } = await services.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => ifWrong);
  // The check's own transaction can't hold back live events, so the work gets another.
  await withPassword(services, { ...attempt, email }, ifWrong, async () => undefined);
  return inTransaction(services, async (inside) => {
    await inside.db
      .updateTable('users')
      .set({ email })
      .where((user) => user.and({ id: userId, email }))
      .returning('id')
      .executeTakeFirstOrThrow(() => ifWrong);
    return act(inside, email);
  });
}
