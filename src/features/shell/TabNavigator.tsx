import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/components/layout/LayoutProvider';
import { useIsScreenStale } from '@/utils/database/use-database-query';

import { TAB_NAMES, TabBar } from './TabBar';

interface TabSceneProps {
  routeKey: string;
  children: ReactNode;
}

/** After a commit in another tab, the scene is transparent until its queries have run again. */
function TabScene({ routeKey, children }: TabSceneProps): ReactNode {
  const isHidden = useNavigationState(({ routes, index }) => routes[index]?.key !== routeKey);
  const isStale = useIsScreenStale(isHidden);
  return (
    <View collapsable={false} style={[styles.scene, isStale && styles.stale]}>
      {children}
    </View>
  );
}

export function TabNavigator(): ReactNode {
  const { isWide } = useLayout();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, stale: { opacity: 0 } });
