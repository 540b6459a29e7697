import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, type StyleProp, View, type ViewStyle } from 'react-native';

const ANNOUNCEMENT_DEBOUNCE_MS = 600;

interface LiveRegionProps {
  /** The spoken equivalent of `children`. */
  message: string;
  role?: 'status' | 'alert';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Announces `message` when it changes. iOS has no live regions and needs an explicit call. */
export function LiveRegion({
  message,
  role = 'status',
  style,
  children,
}: LiveRegionProps): ReactNode {
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const timeout = setTimeout(
      () => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
      ANNOUNCEMENT_DEBOUNCE_MS,
    );
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <View accessible role={role} aria-live="polite" aria-label={message} style={style}>
      {children}
    </View>
  );
}
