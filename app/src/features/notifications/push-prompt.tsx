import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { push } from '@/platform/push';
import { useApi, useSession } from '@/platform/session';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { WriteButton } from '@/ui/write-button';
import { deviceAtom, syncDevice } from './device';

const isWeb = Platform.OS === 'web';

function TurnOn({ label }: { label: string }) {
  const api = useApi();
  const store = useSession()?.store;
  const [isBusy, setBusy] = useState(false);
  async function turnOn() {
    setBusy(true);
    await push.ask().catch(() => undefined);
    if (store) await syncDevice(api, store);
    setBusy(false);
  }
  return <WriteButton kind="primary" label={label} isBusy={isBusy} onPress={turnOn} />;
}

/** Where this device stands with push, and the way to turn it on. `children` join that button. */
export function PushPrompt({ children }: { children?: ReactNode }) {
  const device = useAtomValue(deviceAtom);
  switch (device.status) {
    case 'checking':
      return null;
    case 'on':
      return <Notice tone="good" title="Push is on for this device" message="It stops when you sign out." />;
    case 'unasked':
      return (
        <Notice
          tone="info"
          icon="bell"
          title="Push notifications"
          message="Hear at once when an application moves, a message comes or a ticket is running out."
        >
          <TurnOn label="Turn on" />
          {children}
        </Notice>
      );
    case 'failed':
      return (
        <Notice tone="warn" title="Push isn't working here" message={device.reason}>
          <TurnOn label="Try again" />
          {children}
        </Notice>
      );
    case 'blocked':
      return (
        <Notice
          tone="warn"
          title="Push is blocked on this device"
          message={`Allow notifications in ${isWeb ? "your browser's settings for this site" : "your phone's settings"} to get them here.`}
        >
          {push.openSettings && <Button label="Open settings" onPress={push.openSettings} />}
        </Notice>
      );
    case 'unsupported':
      return (
        <Notice
          tone="neutral"
          icon="info"
          title="Push isn't available here"
          message={
            isWeb
              ? 'On an iPhone or iPad, add Tree Jobs to your Home Screen and open it from there.'
              : "This build of the app can't receive pushes."
          }
        />
      );
  }
}
