import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SurfaceContext } from '../surface';
import { createThemedStyles, RADIUS, SPACING } from '../theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <SurfaceContext value="card">
      <View style={[styles.card, style]} {...props} />
    </SurfaceContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
}));
