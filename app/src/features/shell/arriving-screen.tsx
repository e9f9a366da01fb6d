import { usePathname } from 'expo-router';
import { Body, Screen } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { TABS } from './tabs';

/** Stands in for a screen while a browser downloads its code. metro.config.js gives it to the router. */
export function SuspenseFallback() {
  const pathname = usePathname();
  return (
    <Screen title={TABS.find(({ href }) => href === pathname)?.label ?? 'Tree Jobs'}>
      <Body>
        <Skeleton />
      </Body>
    </Screen>
  );
}
