import type { Person } from '@treejobs/domain/accounts/contract';
import { invitePath } from '@treejobs/domain/connections/invites';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMe } from '@/features/accounts/me';
import { useIsShowingSavedData } from '@/platform/online';
import { publicLink } from '@/platform/server-origin';
import { Button } from '@/ui/button';
import { CanopyPanel } from '@/ui/canopy-panel';
import { Column } from '@/ui/layout';
import { Loaded } from '@/ui/loaded';
import { Notice } from '@/ui/notice';
import { QrCode } from '@/ui/qr-code';
import { Body, Footer, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useMyCode } from './use-my-code';

const LARGEST_CODE = 300;
const CENTRED = { textAlign: 'center' } as const;

function CodePanel({ code }: { code: string }) {
  const size = Math.min(useWindowDimensions().width - 2 * (space.lg + space.xl), LARGEST_CODE);
  return (
    <CanopyPanel style={{ alignItems: 'center' }}>
      <Text variant="title" level={2} colour="onCanopy" style={CENTRED}>
        {useMe().displayName}
      </Text>
      <QrCode text={publicLink(invitePath(code))} label="Your QR code" size={size} />
      <Text colour="onCanopySoft" style={CENTRED}>
        {useIsShowingSavedData()
          ? 'With no signal here, this code connects one person. The next appears when you are back online.'
          : 'Hold this up for them to scan. It changes after each person, so a crew can take turns.'}
      </Text>
    </CanopyPanel>
  );
}

export function MyQrScreen() {
  const [joined, setJoined] = useState<Person[]>([]);
  const query = useMyCode((person) =>
    setJoined((others) => [person, ...others.filter(({ id }) => id !== person.id)]),
  );
  return (
    <Screen title="My QR" parent="/connections">
      <Body>
        <Loaded query={query}>{({ code }) => <CodePanel code={code} />}</Loaded>
        <Column role="status" gap="sm">
          {joined.map(({ id, displayName }) => (
            <Notice key={id} tone="good" message={`${displayName} connected with you.`} />
          ))}
        </Column>
      </Body>
      <Footer>
        <Button
          icon="camera"
          label="Scan theirs instead"
          onPress={() => router.replace('/connections/scan')}
        />
      </Footer>
    </Screen>
  );
}
