import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSettled } from '../use-is-settled';

const DEFAULT_DURATION_MS = 350;

/**
 * Covers its parent for a moment after mounting, so that the second tap of a double tap does not
 * press what the first one revealed. A new `key` starts it again.
 */
export function TapGuard({ durationMs = DEFAULT_DURATION_MS }: { durationMs?: number }): ReactNode {
  if (useIsSettled(true, durationMs)) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
