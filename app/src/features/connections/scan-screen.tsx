import { cardPath } from '@treejobs/domain/businesses/card';
import { codeInLink, invitePath } from '@treejobs/domain/connections/invites';
import { router, useIsFocused } from 'expo-router';
import { lazy, Suspense, useRef, useState } from 'react';
import { useWrite } from '@/platform/api';
import { useIsOffline } from '@/platform/online';
import { publicLink } from '@/platform/server-origin';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Submit } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useApiForm } from '@/ui/form/use-api-form';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Body, Footer, Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Skeleton } from '@/ui/skeleton';
import { NowConnected } from './person-panel';

const Viewfinder = lazy(() => import('./viewfinder'));

const NOT_OURS = "That isn't a Tree Jobs code. Ask them to open Connections, then My QR.";

function PasteSheet({ onClose }: { onClose: () => void }) {
  const form = useApiForm({
    schema: 'PastedInvite',
    defaults: { link: '' },
    async save(_api, { link: code }) {
      onClose();
      router.replace(invitePath(code));
    },
  });
  return (
    <Sheet title="Paste a link" onClose={onClose} footer={<Submit form={form} label="Open invitation" />}>
      <TextField
        control={form.control}
        name="link"
        label="Invitation link"
        hint="They can send you one from Connections, then Share link."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}

function useScanning() {
  const accept = useWrite(async (api, scanned: string) => {
    const code = codeInLink(scanned);
    if (!code) throw new Error(NOT_OURS);
    return api('POST /invites/{code}/accept', { params: { code } });
  });
  // A camera reports a code many times a second, faster than state changes, for as long as it is in view.
  const seen = useRef({ last: '', isBusy: false });

  function onScan(scanned: string) {
    if (seen.current.isBusy || seen.current.last === scanned) return;
    seen.current.last = scanned;
    if (scanned.startsWith(publicLink(cardPath(''))))
      return router.replace(scanned.slice(publicLink('').length));
    // After a success it stays busy, since the inviter's screen moves on to the next person's code.
    seen.current.isBusy = true;
    accept.mutate(scanned, { onError: () => (seen.current.isBusy = false) });
  }

  function startAgain() {
    seen.current = { last: '', isBusy: false };
    accept.reset();
  }
  return { accept, onScan, startAgain };
}

export function ScanScreen() {
  const { accept, onScan, startAgain } = useScanning();
  const [isPasting, setPasting] = useState(false);
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  return (
    <Screen title="Scan QR" parent="/connections">
      {accept.data ? (
        <NowConnected person={accept.data.contact}>
          <Button grow label="Scan another" onPress={startAgain} />
        </NowConnected>
      ) : (
        <>
          <Body>
            {isOffline ? (
              <EmptyState
                icon="offline"
                title="Connecting needs a signal"
                message="Ask them to send you their link, which will wait until you have one."
              />
            ) : (
              <Suspense fallback={<Skeleton />}>
                {isFocused && <Viewfinder isBusy={accept.isPending} onScan={onScan} />}
              </Suspense>
            )}
          </Body>
          <Footer>
            {accept.error && (
              <Notice tone="bad" message={accept.error.message}>
                <Button label="Scan again" onPress={startAgain} />
              </Notice>
            )}
            <Row wrap>
              <Button grow icon="link" label="Paste a link" onPress={() => setPasting(true)} />
              <Button grow icon="qr" label="My QR" onPress={() => router.replace('/connections/qr')} />
            </Row>
          </Footer>
        </>
      )}
      {isPasting && <PasteSheet onClose={() => setPasting(false)} />}
    </Screen>
  );
}
