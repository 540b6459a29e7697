import type { ReactNode } from 'react';

import { createThemedStyles } from '../theme';
import { Text } from './Text';

/** The number that is written on a reel's flange. */
export function ReelBadge({ number }: { number: number }): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="captionStrong" color="background" align="center" style={styles.badge}>
      {number}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexShrink: 0,
    minWidth: 24,
    paddingHorizontal: 5,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
}));
