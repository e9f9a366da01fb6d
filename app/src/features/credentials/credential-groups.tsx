import type { Credential } from '@treejobs/domain/credentials/contract';
import { CREDENTIAL_CATEGORIES } from '@treejobs/domain/credentials/kinds';
import type { ReactElement } from 'react';
import { RowGroup, Section } from '@/ui/section';
import { statusToday } from './status';

const URGENCY = { expired: 0, expiring: 1, valid: 2 };
const ATTENTION = 'Needs attention';
const REPLACED = 'Replaced';

function groupOf(credential: Credential): string {
  if (credential.isReplaced) return REPLACED;
  return statusToday(credential) === 'valid' ? CREDENTIAL_CATEGORIES[credential.category] : ATTENTION;
}

/** What needs attention first, then the rest by kind, and replaced records last of all. */
export function groupCredentials(credentials: Credential[]): { title: string; items: Credential[] }[] {
  const sorted = [...credentials].sort(
    (a, b) => URGENCY[statusToday(a)] - URGENCY[statusToday(b)] || a.label.localeCompare(b.label),
  );
  return [ATTENTION, ...Object.values(CREDENTIAL_CATEGORIES), REPLACED]
    .map((title) => ({ title, items: sorted.filter((credential) => groupOf(credential) === title) }))
    .filter(({ items }) => items.length > 0);
}

interface Props {
  credentials: Credential[];
  renderRow: (credential: Credential) => ReactElement;
}

export function CredentialGroups({ credentials, renderRow }: Props) {
  return groupCredentials(credentials).map(({ title, items }) => (
    <Section key={title} title={title}>
      <RowGroup>{items.map(renderRow)}</RowGroup>
    </Section>
  ));
}
