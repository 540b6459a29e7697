import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, SPACING } from '../theme';
import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <Text variant="strong">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.sm },
  track: { height: 14, borderRadius: 7, overflow: 'hidden', backgroundColor: colors.sunken },
  fill: { height: '100%', backgroundColor: colors.cable },
}));
