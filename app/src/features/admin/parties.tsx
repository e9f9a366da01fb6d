import type { Party } from '@treejobs/domain/moderation/contract';
import { ListRow } from '@/ui/section';

export const namesOf = (parties: Party[]) => parties.map(({ name }) => name).join(' · ');

/** Leads to the account. `part` says how they come into it. */
export function PartyRow({ party: { kind, id, name }, part }: { party: Party; part: string }) {
  return (
    <ListRow
      icon={kind === 'business' ? 'business' : 'me'}
      title={name}
      details={[part]}
      href={`/admin/accounts/${id}`}
    />
  );
}
