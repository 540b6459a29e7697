import { useNavigation } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` and the screen is focused, Android's Back calls `onBack` and does not navigate. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused()) return false;
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, navigation]);
}
