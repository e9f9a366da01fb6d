import { formatDayOf } from '@treejobs/domain/dates/day-of';
import type { DeviceSession } from '@treejobs/domain/privacy/contract';
import { useApiQuery } from '@/platform/api';
import { ActionButton } from '@/ui/action-button';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon-tile';
import { Card, Column, Row } from '@/ui/layout';
import { Loaded } from '@/ui/loaded';
import { Notice } from '@/ui/notice';
import { RelativeTime } from '@/ui/relative-time';
import { Body, Screen } from '@/ui/screen';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

function Device({ id, device, isCurrent, createdAt, lastSeenAt }: DeviceSession) {
  return (
    <Card role="group" aria-label={isCurrent ? 'This device' : device}>
      <Row gap="md">
        <IconTile icon="devices" />
        <Row wrap grow>
          <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 }}>
            <Text variant="strong">{device}</Text>
            <Text variant="detail">Signed in {formatDayOf(createdAt)}</Text>
            {!isCurrent && (
              <Text variant="detail">
                Last used: <RelativeTime at={lastSeenAt} />
              </Text>
            )}
          </Column>
          {isCurrent ? (
            <Tag tone="good" label="This device" />
          ) : (
            <ActionButton
              label="Sign out"
              write={(api) =>
                api('DELETE /me/sessions/{id}', { params: { id } }).then(() => toast('Device signed out'))
              }
            />
          )}
        </Row>
      </Row>
    </Card>
  );
}

export function DevicesScreen() {
  const query = useApiQuery('GET /me/sessions', {});
  return (
    <Screen title="Your devices" parent="/account">
      <Body onRefresh={query.refetch}>
        <Loaded query={query}>
          {({ items }) => (
            <>
              <Column gap="sm">
                {items.map((session) => (
                  <Device key={session.id} {...session} />
                ))}
              </Column>
              {items.length === 1 ? (
                <Text variant="detail">You aren't signed in anywhere else.</Text>
              ) : (
                <>
                  <ActionButton
                    kind="danger"
                    icon="signOut"
                    label="Sign out all other devices"
                    question={{
                      title: 'Sign out everywhere else?',
                      message: 'Each of them will need your password again. You stay signed in here.',
                      yes: 'Sign them out',
                      isDestructive: true,
                    }}
                    write={(api) => api('DELETE /me/sessions').then(() => toast('Other devices signed out'))}
                  />
                  <Notice tone="info" message="If you don't recognise one, someone may know your password.">
                    <Button label="Change password" href="/password" />
                  </Notice>
                </>
              )}
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
