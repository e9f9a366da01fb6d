import type { Recipient } from '@treejobs/domain/messages/contract';
import { router } from 'expo-router';
import { isRefusal, useWrite } from '@/platform/api';
import type { ButtonProps } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { WriteButton } from '@/ui/write-button';

interface MessageButtonProps extends Pick<ButtonProps, 'kind' | 'grow'> {
  to: Recipient;
  label?: string;
}

/** The server decides what is locked, since an accepted worker needs no plan. */
export function MessageButton({ to, label = 'Message', ...look }: MessageButtonProps) {
  const open = useWrite((api) => api('POST /threads', { body: to }));
  const { error } = open;
  return (
    <>
      <WriteButton
        {...look}
        label={label}
        icon="messages"
        isBusy={open.isPending}
        onPress={() => open.mutate(undefined, { onSuccess: ({ id }) => router.push(`/messages/${id}`) })}
      />
      {error && !isRefusal(error, 'plan_required') && (
        <Sheet title="Can't open this chat" onClose={open.reset}>
          <Text>{error.message}</Text>
        </Sheet>
      )}
    </>
  );
}
