import { useAtomValue } from 'jotai';
import { usePagedQuery } from '@/platform/api';
import { usePreference } from '@/platform/use-preference';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { PagedList } from '@/ui/paged-list';
import { Screen, useHeaderButtonKind } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { WriteButton } from '@/ui/write-button';
import { deviceAtom } from './device';
import { NotificationRow } from './notification-row';
import { PushPrompt } from './push-prompt';
import { useMarkRead, useUnreadNotifications } from './unread';

const SETTINGS = '/notifications/settings';

const EMPTY = (
  <EmptyState
    icon="bell"
    title="Nothing yet"
    message="News of your applications, applicants and team comes here, with reminders before a ticket runs out."
  >
    <Button label="Choose what you get" href={SETTINGS} />
  </EmptyState>
);

function MarkAllRead({ count }: { count: number }) {
  const { mutate, isPending, error } = useMarkRead();
  return (
    <Column gap="sm">
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="heading" level={2}>
          {`${count.toLocaleString('en-GB')} unread`}
        </Text>
        <WriteButton
          kind="quiet"
          label="Mark all as read"
          isBusy={isPending}
          onPress={() => mutate(undefined)}
        />
      </Row>
      {error && <Notice tone="bad" message={error.message} />}
    </Column>
  );
}

export function InboxScreen() {
  const query = usePagedQuery('GET /notifications', {}, { isSaved: true });
  const unread = useUnreadNotifications();
  const { mutate: markRead } = useMarkRead();
  const [isPromptDismissed, setPromptDismissed] = usePreference('pushPromptDismissed', false);
  const { status } = useAtomValue(deviceAtom);
  const isPrompting = (status === 'unasked' || status === 'failed') && !isPromptDismissed;
  const isWide = useIsWide();

  const header = (
    <Column gap="md">
      {isPrompting && (
        <PushPrompt>
          <Button kind="quiet" label="Not now" onPress={() => setPromptDismissed(true)} />
        </PushPrompt>
      )}
      {unread > 0 && <MarkAllRead count={unread} />}
    </Column>
  );
  return (
    <Screen
      title="Notifications"
      parent={isWide ? undefined : '/me'}
      action={
        <Button
          kind={useHeaderButtonKind()}
          icon="filter"
          label="Settings"
          iconOnly={!isWide}
          href={SETTINGS}
        />
      }
    >
      <PagedList
        isReadingWidth
        query={query}
        header={isPrompting || unread > 0 ? header : undefined}
        empty={EMPTY}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onRead={() => markRead(notification.href)} />
        )}
      />
    </Screen>
  );
}
