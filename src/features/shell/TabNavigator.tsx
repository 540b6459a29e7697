import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useLayout } from '@/components/layout/LayoutProvider';

import { TabScene } from './scenes';
import { TAB_NAMES, TabBar } from './TabBar';

export function TabNavigator(): ReactNode {
  const { isWide } = useLayout();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
