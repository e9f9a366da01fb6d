import { useQueryClient } from '@tanstack/react-query';
import type { Standing } from '@treejobs/domain/connections/contract';
import { useMe } from '@/features/accounts/me';
import { useApiQuery, useWrite } from '@/platform/api';
import { FieldError } from '@/ui/form/field';
import type { IconName } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { toast } from '@/ui/toast';
import { WriteButton } from '@/ui/write-button';

const FACES: Record<Standing['status'], { label: string; icon: IconName }> = {
  none: { label: 'Connect', icon: 'connect' },
  requested: { label: 'Requested', icon: 'clock' },
  waiting: { label: 'Accept', icon: 'connect' },
  connected: { label: 'Connected', icon: 'check' },
};

/** Asks someone to connect, or accepts their request. It draws nothing on one's own profile. */
export function ConnectButton({ userId, grow }: { userId: string; grow?: boolean }) {
  const isMe = useMe().id === userId;
  const queries = useQueryClient();
  const request = { params: { id: userId } };
  const status =
    useApiQuery('GET /users/{id}/connection', request, { enabled: !isMe }).data?.status ?? 'none';
  const connect = useWrite(async (api) => {
    const standing = await api('POST /users/{id}/connection', request);
    queries.setQueryData(['GET /users/{id}/connection', request], standing);
    toast(standing.status === 'connected' ? "You're connected" : 'Request sent');
  });

  if (isMe) return null;
  const isSettled = status === 'requested' || status === 'connected';
  return (
    <Column gap="xs" style={grow && { flexGrow: 1, flexShrink: 1 }}>
      <WriteButton
        {...FACES[status]}
        kind={isSettled ? 'secondary' : 'primary'}
        disabled={isSettled}
        isBusy={connect.isPending}
        onPress={() => connect.mutate()}
      />
      {connect.error && <FieldError message={connect.error.message} />}
    </Column>
  );
}
