import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { HasTabBarContext } from '@/ui/screen/screen-frame';

import { TabBar, TABS } from './tab-bar';

export function TabsLayout(): ReactNode {
  return (
    <HasTabBarContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
