import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../controls/Button';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { createThemedStyles, SPACING } from '../theme';
import { Card } from './Card';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** The empty, error and locked states: what happened, and what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.badge}>
        <Icon icon={icon} size={30} />
      </View>
      <Text variant="heading" role="heading" aria-level={2} align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', paddingTop: SPACING.xl },
  badge: { padding: SPACING.lg, borderRadius: 999, backgroundColor: colors.sunken },
  action: { width: '100%', maxWidth: 400, marginTop: SPACING.sm },
}));
