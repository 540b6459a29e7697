import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Haptics reject on devices without a vibrator, which must not affect the action they accompany.

export function playKeyHaptic(): void {
  selectionAsync().catch(() => undefined);
}

export function playSavedHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
