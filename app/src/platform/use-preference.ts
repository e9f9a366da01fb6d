import { atom, useAtom } from 'jotai';
import { useSession } from './session';

/** Choices made since launch, so that every screen that reads one sees it change. */
const changedAtom = atom<Record<string, unknown>>({});

/** A choice that the device remembers for this account. */
export function usePreference<Value>(name: string, initial: Value): [Value, (value: Value) => void] {
  const session = useSession();
  const [changed, setChanged] = useAtom(changedAtom);
  const key = `preference/${name}`;
  const sessionKey = `${session?.token}/${key}`;

  function choose(value: Value) {
    session?.store.write(key, value);
    setChanged((others) => ({ ...others, [sessionKey]: value }));
  }
  return [(changed[sessionKey] as Value | undefined) ?? session?.store.read<Value>(key) ?? initial, choose];
}
