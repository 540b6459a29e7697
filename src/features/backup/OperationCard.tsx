import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useLayout } from '@/components/LayoutProvider';
import { Text } from '@/components/Text';
import { createThemedStyles, SPACING } from '@/components/theme';

import { OperationStatus } from './OperationStatus';
import type { OperationKind, OperationState } from './use-operation';

const APPEARANCES = {
  backUp: { badge: Shield, button: { icon: Share, variant: 'primary', size: 'large' } },
  restore: { badge: ArchiveRestore, button: { icon: FolderOpen } },
  takeBack: { badge: RotateCcw, button: { icon: Undo2 } },
} as const;

interface OperationCardProps {
  kind: OperationKind;
  title: string;
  description: string;
  /** The screen's latest operation, which may belong to another card. */
  state: OperationState | null;
  onStart: () => unknown;
  children?: ReactNode;
}

export function OperationCard({
  kind,
  title,
  description,
  state,
  onStart,
  children,
}: OperationCardProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const styles = useStyles();
  const { badge, button } = APPEARANCES[kind];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && (
          <View style={styles.badge}>
            <Icon icon={badge} />
          </View>
        )}
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      </View>
      <Text color="muted">{description}</Text>
      {children}
      {state?.kind === kind && <OperationStatus state={state} />}
      <Button
        {...button}
        label={t(`backup.${kind}.action`)}
        isDisabled={state?.status === 'running'}
        onPress={onStart}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: { padding: SPACING.sm + 2, borderRadius: 999, backgroundColor: colors.sunken },
}));
