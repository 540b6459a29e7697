import { fireEvent } from 'expo-router/testing-library';

let timestamp = 0;

/** Returns a touch event `intervalMs` after the previous one. All have the same position. */
export function createTouchEvent(intervalMs = 1000) {
  timestamp += intervalMs;
  return { nativeEvent: { pageX: 100, pageY: 100, timestamp } };
}

/** Unlike a bare `fireEvent.press`, which has no position, this is subject to the double-tap rule. */
export function tapElement(element, intervalMs?: number) {
  fireEvent.press(element, createTouchEvent(intervalMs));
}
