import { MINUTE_MS, timeAgo } from '@treejobs/domain/dates/time-ago';
import { type ComponentProps, useSyncExternalStore } from 'react';
import { Text } from './text';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function tick() {
  for (const listener of listeners) listener();
}

/** One timer serves every time on screen, and stops with the last of them. */
function everyMinute(listener: () => void) {
  if (listeners.size === 0) timer = setInterval(tick, MINUTE_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** How long ago an ISO instant was, kept up to date. */
export function RelativeTime({ at, ...text }: { at: string } & ComponentProps<typeof Text>) {
  const ago = useSyncExternalStore(everyMinute, () => timeAgo(Date.parse(at), Date.now()));
  return (
    <Text variant="detail" {...text}>
      {ago}
    </Text>
  );
}
