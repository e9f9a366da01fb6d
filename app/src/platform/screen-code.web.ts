import { useIsFetching } from '@tanstack/react-query';
import { ctx as routes } from 'expo-router/_ctx';
import { useEffect, useState } from 'react';
import { tokenVault } from './token-vault';

const QUIET_MS = 300;

function patternOf(file: string): RegExp {
  const path = file.replace(/^\.|\/\([\w-]+\)|(\/index)?\.tsx$/g, '');
  return new RegExp(`^${path.replace(/\[\w+\]/g, '[^/]+')}/?$`);
}

/** Downloads the chunk that draws this path. If that fails, the router tries again and says so. */
async function loadCode(path: string): Promise<void> {
  const file = routes.keys().find((key) => patternOf(key).test(path));
  if (file && (tokenVault.read() || !file.includes('(signed-in)'))) await Promise.allSettled([routes(file)]);
}

/** Left to the router, the download would wait for the account, and React would then hold the screen back 300 ms. */
export function useHasFirstScreenCode(): boolean {
  const [hasCode, setHasCode] = useState(false);
  useEffect(() => void loadCode(location.pathname).then(() => setHasCode(true)), []);
  return hasCode;
}

/** Fetches a path's chunk once the screen in view has its data. */
export function useCodeAhead(path: string): void {
  const isBusy = useIsFetching() > 0;
  useEffect(() => {
    if (isBusy) return;
    const timer = setTimeout(loadCode, QUIET_MS, path);
    return () => clearTimeout(timer);
  }, [isBusy, path]);
}
