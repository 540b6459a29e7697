// Wrappers that refresh a screen's queries while the screen is in view.
import { type NativeStackNavigationProp, useIsFocused, useNavigation, useRoute } from 'expo-router';
import { type ParamListBase, useNavigationState } from 'expo-router/react-navigation';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefreshOnCommit } from '@/utils/database/use-refresh-on-commit';

const IsStackSceneVisibleContext = createContext(true);

export function StackScene({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  // A back swipe uncovers the screen, which gets the focus only when the swipe ends.
  const [isAppearing, setIsAppearing] = useState(false);
  const isVisible = useIsFocused() || isAppearing;
  useRefreshOnCommit(isVisible);
  useEffect(
    () =>
      navigation.addListener('transitionStart', ({ data }) =>
        setIsAppearing(!data.closing && !navigation.isFocused()),
      ),
    [navigation],
  );
  useEffect(() => navigation.addListener('focus', () => setIsAppearing(false)), [navigation]);
  return <IsStackSceneVisibleContext value={isVisible}>{children}</IsStackSceneVisibleContext>;
}

/**
 * Mounts its screen when it first comes into view. After a commit in another tab, it is transparent
 * until its queries have run again.
 */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const routeKey = useRoute().key;
  const isFocused = useIsFocused();
  // The navigation state follows the focus one render later.
  const isSelected =
    useNavigationState(({ routes, index }) => routes[index]?.key === routeKey) || isFocused;
  const isVisible = useContext(IsStackSceneVisibleContext) && isSelected;
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);
  const [isTransparent, setIsTransparent] = useState(false);
  useRefreshOnCommit(isVisible, (isStale) => setIsTransparent(isStale && !isSelected));
  return (
    <View collapsable={false} style={[styles.scene, isTransparent && styles.transparent]}>
      {hasBeenVisible && children}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, transparent: { opacity: 0 } });
