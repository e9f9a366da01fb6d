import { invitePath } from '@treejobs/domain/connections/invites';
import { useGatedHref } from '@/features/entitlements/queries';
import { isRefusal, useWrite } from '@/platform/api';
import { useIsOffline } from '@/platform/online';
import { publicLink } from '@/platform/server-origin';
import type { IconName } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { Column, Row, useCardStyle } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Tappable, type TappableProps } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { ShareSheet } from './share-sheet';

function Way({ icon, label, ...tap }: TappableProps & { icon: IconName; label: string }) {
  const tile = { flex: 1, alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs } as const;
  return (
    <Tappable {...tap} style={[useCardStyle(), tile]}>
      <IconTile icon={icon} size={44} />
      <Text variant="label" style={{ textAlign: 'center' }}>
        {label}
      </Text>
    </Tappable>
  );
}

export function WaysToConnect() {
  const isOffline = useIsOffline();
  // Each link has a code of its own, so that someone scanning My QR can't use up one that was sent.
  const link = useWrite(async (api) => publicLink(invitePath((await api('POST /invites')).code)));
  return (
    <Column gap="sm">
      <Row style={{ alignItems: 'stretch' }}>
        <Way icon="qr" label="My QR" href={useGatedHref('connections', '/connections/qr')} />
        <Way icon="camera" label="Scan QR" href={useGatedHref('connections', '/connections/scan')} />
        <Way
          icon="share"
          label="Share link"
          disabled={isOffline || link.isPending}
          onPress={() => link.mutate()}
        />
      </Row>
      {link.error && !isRefusal(link.error, 'plan_required') && (
        <Notice tone="bad" message={link.error.message} />
      )}
      {link.data && <ShareSheet url={link.data} onClose={link.reset} />}
    </Column>
  );
}
