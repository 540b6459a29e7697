import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { createThemedStyles, SPACING } from '../theme';
import { Card } from './Card';
import { useLayout } from './LayoutProvider';

interface FileCardProps {
  icon: IconName;
  title: string;
  description: string;
  children?: ReactNode;
}

/** Describes a file to import or export, above its controls. */
export function FileCard({ icon, title, description, children }: FileCardProps): ReactNode {
  const { isLargeText } = useLayout();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && (
          <View style={styles.badge}>
            <Icon icon={icon} />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="muted">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: { padding: SPACING.md, borderRadius: 999, backgroundColor: colors.sunken },
  texts: { flex: 1 },
}));
