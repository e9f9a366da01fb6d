import type { Party } from '@treejobs/domain/moderation/contract';
import { useApiQuery } from '@/platform/api';
import { ActionButton } from '@/ui/action-button';
import type { ButtonProps } from '@/ui/button';
import { toast } from '@/ui/toast';

export type Blockable = Pick<Party, 'kind' | 'id' | 'name'>;

const EFFECTS = {
  person:
    "Neither of you can message, invite or connect with the other, or see the other's posts and listings. If one of you owns a business, the other can't see or apply for its jobs.",
  business:
    "You won't see its jobs, and its team can't message you, invite you or find you in the directory.",
};
const BOOKINGS = "They won't be told. A booking between you stands until one of you cancels it.";

interface Props extends Pick<ButtonProps, 'kind' | 'grow'> {
  party: Blockable;
  onBlocked?: () => void;
}

export function UnblockButton({ party: { id, name }, ...look }: Props) {
  return (
    <ActionButton
      {...look}
      icon="undo"
      label="Unblock"
      aria-label={`Unblock ${name}`}
      write={(api) => api('DELETE /blocks/{id}', { params: { id } }).then(() => toast(`${name} unblocked`))}
    />
  );
}

/** Block, or Unblock for someone who is blocked already. */
export function BlockButton({ party, onBlocked, ...look }: Props) {
  const { kind, id, name } = party;
  const standing = useApiQuery('GET /blocks/{id}', { params: { id } }).data;
  if (standing?.isBlocked) return <UnblockButton party={party} {...look} />;
  return (
    <ActionButton
      {...look}
      icon="block"
      label="Block"
      aria-label={`Block ${name}`}
      question={{
        title: `Block ${name}?`,
        message: `${EFFECTS[kind]} ${BOOKINGS}`,
        yes: 'Block',
        isDestructive: true,
      }}
      write={async (api) => {
        await api('PUT /blocks/{id}', { params: { id } });
        toast(`${name} blocked`);
        onBlocked?.();
      }}
    />
  );
}
