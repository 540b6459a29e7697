import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
}));
