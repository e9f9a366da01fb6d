import { Tabs } from 'expo-router/js-tabs';
import { useIsWide } from '@/ui/theme';
import { TabBar } from './tab-bar';
import { TABS } from './tabs';

export function TabsLayout() {
  const isWide = useIsWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !isWide && <TabBar currentHref={`/${state.routes[state.index]?.name}`} />}
    >
      {TABS.map(({ href }) => (
        <Tabs.Screen key={href} name={href.slice(1)} />
      ))}
    </Tabs>
  );
}
