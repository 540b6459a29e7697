import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// Haptics reject on devices without a vibrator, which must not affect the action they accompany.

export function playKeyHaptic(): void {
  // On Android, `selectionAsync` runs the vibrator for 50 ms, which is too long for a key.
  const haptic =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
      : selectionAsync();
  haptic.catch(() => undefined);
}

export function playSavedHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
