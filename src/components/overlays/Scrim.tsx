import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTapFilter } from '../controls/use-tap-filter';

interface ScrimProps {
  isPressable: boolean;
  onPress: () => void;
}

/** The pressable area around a sheet. Screen readers use the sheet's Close button instead. */
export function Scrim({ isPressable, onPress }: ScrimProps): ReactNode {
  const { viewRef, startPress, acceptPress } = useTapFilter('scrim');
  return (
    <View
      ref={viewRef}
      testID="scrim"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => isPressable}
      onResponderGrant={startPress}
      onResponderRelease={(event) => {
        if (acceptPress(event)) onPress();
      }}
    />
  );
}
