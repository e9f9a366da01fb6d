import { atom, useAtom } from 'jotai';
import { useSession } from '@/platform/session';

const wordsAtom = atom<Record<string, string>>({});

/** What is typed in a search box. It lives outside the screen so that a saved search can fill it in. */
export function useSearchWords(noun: string): [string, (typed: string) => void] {
  const key = `${useSession()?.token}/${noun}`;
  const [words, setWords] = useAtom(wordsAtom);
  return [words[key] ?? '', (typed) => setWords((others) => ({ ...others, [key]: typed }))];
}
