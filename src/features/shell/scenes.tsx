// Wrappers that tell a screen's queries when the screen is in view.
import { type NativeStackNavigationProp, useNavigation, useRoute } from 'expo-router';
import { type ParamListBase, useNavigationState } from 'expo-router/react-navigation';
import { type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsAppearingContext, useIsScreenStale } from '@/utils/database/use-database-query';

export function StackScene({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const [isAppearing, setIsAppearing] = useState(false);
  useEffect(
    () =>
      navigation.addListener('transitionStart', ({ data }) =>
        setIsAppearing(!data.closing && !navigation.isFocused()),
      ),
    [navigation],
  );
  useEffect(() => navigation.addListener('focus', () => setIsAppearing(false)), [navigation]);
  return <IsAppearingContext value={isAppearing}>{children}</IsAppearingContext>;
}

/** After a commit in another tab, the scene is transparent until its queries have run again. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const routeKey = useRoute().key;
  const isHidden = useNavigationState(({ routes, index }) => routes[index]?.key !== routeKey);
  const isStale = useIsScreenStale(isHidden);
  const isAppearing = useContext(IsAppearingContext) && !isHidden;
  return (
    <View collapsable={false} style={[styles.scene, isStale && styles.stale]}>
      <IsAppearingContext value={isAppearing}>{children}</IsAppearingContext>
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, stale: { opacity: 0 } });
