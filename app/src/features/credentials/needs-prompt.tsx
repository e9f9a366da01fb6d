import { type CredentialType, shortName } from '@treejobs/domain/credentials/catalogue';
import { missingNeeds } from '@treejobs/domain/credentials/needs';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useHolder } from './holder';
import { useCredentials } from './queries';

/** Asks after the tickets that usually come before these, since no job will take them as read. */
export function NeedsPrompt({ types }: { types: CredentialType[] }) {
  const held = useCredentials('user').data;
  const { formHref } = useHolder('user');
  const missing = held ? missingNeeds(types, held) : [];
  if (missing.length === 0) return null;

  const names = missing.map(shortName).join(', ');
  const them = missing.length === 1 ? 'it' : 'them';
  return (
    <Notice
      tone="neutral"
      icon="info"
      title={`Do you hold ${names} too?`}
      message={`Most people take ${them} first, but a job only counts the tickets that you've added.`}
    >
      <Button icon="plus" label={`Add ${names}`} href={formHref(`new?type=${encodeURIComponent(names)}`)} />
    </Notice>
  );
}
