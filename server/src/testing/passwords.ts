import { hashPassword } from '../features/accounts/passwords';
import { PASSWORD } from './registration';
import type { TestServer } from './test-server';

const hashed = hashPassword(PASSWORD);

/** Gives members who were written straight to the database the usual password. */
export async function givePasswords({ services }: TestServer, ...members: { id: string }[]) {
  const ids = members.map(({ id }) => id);
  await services.db
    .updateTable('users')
    .set({ passwordHash: await hashed })
    .where('id', 'in', ids)
    .execute();
}
