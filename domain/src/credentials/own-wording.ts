import type { Credential } from './contract';

/** The holder's own name for it, where that says more than the label does. */
export function ownWording({ writtenAs, label }: Credential): string | null {
  return writtenAs && !label.toLowerCase().includes(writtenAs.toLowerCase()) ? writtenAs : null;
}
