import { atom, useAtom } from 'jotai';
import { useSession } from '@/platform/session';

const wordsAtom = atom<{ typed: string; token?: string }>({ typed: '' });

/** What this account has typed in the Jobs search box. It lives outside the screen so that a saved search can fill it in. */
export function useJobWords(): [string, (typed: string) => void] {
  const token = useSession()?.token;
  const [words, setWords] = useAtom(wordsAtom);
  return [words.token === token ? words.typed : '', (typed) => setWords({ typed, token })];
}
