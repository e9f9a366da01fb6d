import type { Credential } from '@treejobs/domain/credentials/contract';
import { CREDENTIAL_CATEGORIES } from '@treejobs/domain/credentials/kinds';
import { idsOf } from '@treejobs/domain/text/labels';
import type { ReactElement } from 'react';
import { RowGroup, Section } from '@/ui/section';
import { statusToday } from './status';

const URGENCY = { expired: 0, expiring: 1, valid: 2 };

/** By kind, with what needs attention first in each, and replaced records last of all. */
export function groupCredentials(credentials: Credential[]): { title: string; items: Credential[] }[] {
  const sorted = [...credentials].sort(
    (a, b) => URGENCY[statusToday(a)] - URGENCY[statusToday(b)] || a.label.localeCompare(b.label),
  );
  return [
    ...idsOf(CREDENTIAL_CATEGORIES).map((id) => ({
      title: CREDENTIAL_CATEGORIES[id],
      items: sorted.filter(({ category, isReplaced }) => category === id && !isReplaced),
    })),
    { title: 'Replaced', items: sorted.filter(({ isReplaced }) => isReplaced) },
  ].filter(({ items }) => items.length > 0);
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
