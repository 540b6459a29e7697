import type { ReactNode } from 'react';

import { TaskProgressBar } from '@/components/display/TaskProgressBar';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { useTranslation } from '@/utils/i18n/use-translation';

import { StandaloneScreen } from './StandaloneScreen';

interface MigrationScreenProps {
  /** From 0 to 1. */
  fraction: number;
}

function MigrationCard({ fraction }: MigrationScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="heading" role="heading" aria-level={1}>
        {t('common.database.migrationTitle')}
      </Text>
      <Text color="muted">{t('common.database.migrationMessage')}</Text>
      <TaskProgressBar label={t('common.database.migrationProgress')} fraction={fraction} />
    </Card>
  );
}

export function MigrationScreen(props: MigrationScreenProps): ReactNode {
  return (
    <StandaloneScreen>
      <MigrationCard {...props} />
    </StandaloneScreen>
  );
}
