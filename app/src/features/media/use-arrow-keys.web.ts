import { useEffect } from 'react';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function useArrowKeys(isListening: boolean, onStep: (step: number) => void): void {
  useEffect(() => {
    if (!isListening) return;
    function onKey(event: KeyboardEvent) {
      const step = STEPS[event.key];
      if (!step || event.altKey || event.metaKey) return;
      event.preventDefault();
      onStep(step);
    }
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [isListening, onStep]);
}
