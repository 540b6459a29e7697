import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTapFilter } from '../controls/use-tap-filter';
import { createThemedStyles } from '../theme';

interface ScrimProps {
  isPressable: boolean;
  onPress: () => void;
}

/** Dims the screen behind a sheet. Screen readers use the sheet's Close button instead. */
export function Scrim({ isPressable, onPress }: ScrimProps): ReactNode {
  const styles = useStyles();
  const { viewRef, startPress, acceptPress } = useTapFilter('scrim');
  return (
    <View
      ref={viewRef}
      testID="scrim"
      style={styles.scrim}
      onStartShouldSetResponder={() => isPressable}
      onResponderGrant={startPress}
      onResponderRelease={(event) => {
        if (acceptPress(event)) onPress();
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
