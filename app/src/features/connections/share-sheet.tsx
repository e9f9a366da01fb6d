import { INVITE_DAYS } from '@treejobs/domain/connections/invites';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useMe } from '@/features/accounts/me';
import { shareLink } from '@/platform/share';
import { Button } from '@/ui/button';
import { Input } from '@/ui/input';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

/** The link is made first because browsers share and copy only straight after a tap, not after a request. */
export function ShareSheet({ url, onClose }: { url: string; onClose: () => void }) {
  const [isCopied, setCopied] = useState(false);
  const message = `Connect with ${useMe().displayName} on Tree Jobs:`;
  const buttons = (
    <Row wrap>
      <Button
        grow
        icon={isCopied ? 'check' : 'copy'}
        label={isCopied ? 'Copied' : 'Copy'}
        onPress={async () => setCopied(await setStringAsync(url))}
      />
      <Button
        grow
        kind="primary"
        icon="share"
        label="Share"
        onPress={async () => setCopied((await shareLink(url, message)) === 'copied')}
      />
    </Row>
  );
  return (
    <Sheet title="Share link" onClose={onClose} footer={buttons}>
      <Text>
        This link connects one person with you, and lasts {INVITE_DAYS} days. Make a new one for each person.
      </Text>
      <Input aria-label="Invitation link" value={url} readOnly selectTextOnFocus />
    </Sheet>
  );
}
