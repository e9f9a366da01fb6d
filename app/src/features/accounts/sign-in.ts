import { type ApiClient, UnreachableError } from '@treejobs/domain/api/client';
import { atom } from 'jotai';
import { setToken, useApi, useSession } from '@/platform/session';
import { confirm } from '@/ui/confirm';

/** Where the last code went. Kept out of the address bar, so a reload forgets it. */
export const codeSentToAtom = atom('your email address');

export async function signIn(api: ApiClient, { email, password }: { email: string; password: string }) {
  const { token } = await api('POST /auth/sign-in', { body: { email, password } }).catch((error: unknown) => {
    if (!(error instanceof UnreachableError)) throw error;
    throw new Error("Can't reach sign-in. Check your signal and try again.", { cause: error });
  });
  setToken(token);
}

export function useSignOut() {
  const store = useSession()?.store;
  const api = useApi();
  return async () => {
    const message =
      'Drafts, unsent messages and everything kept for offline use will be removed from this device.';
    if (!(await confirm({ title: 'Sign out?', message, yes: 'Sign out', no: 'Stay signed in' }))) return;
    // With no signal the token is still dropped here, and its session ends by going unused.
    void api('POST /auth/sign-out').catch(() => undefined);
    setToken(null);
    store?.wipe();
  };
}
