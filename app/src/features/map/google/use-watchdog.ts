import { useEffect, useEffectEvent, useState } from 'react';

/** Long enough for one bar of signal. */
const PATIENCE_MS = 12_000;

/** Google reports no error for a map that never draws. Call the function returned once it has drawn. */
export function useWatchdog(onStall: () => void): () => void {
  const [hasDrawn, setHasDrawn] = useState(false);
  const stall = useEffectEvent(onStall);
  useEffect(() => {
    if (hasDrawn) return;
    const timer = setTimeout(() => stall(), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [hasDrawn]);
  return () => setHasDrawn(true);
}
