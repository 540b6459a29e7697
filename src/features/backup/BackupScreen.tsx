import type { ReactNode } from 'react';

import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { currentSnapshot } from '@/features/settings/restore-snapshot';
import { useBackupStatus } from '@/features/settings/use-backup-status';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { countDeviceContents } from './contents';
import { ContentsSummary } from './ContentsSummary';
import { OperationCard } from './OperationCard';
import { RestoreSheet } from './RestoreSheet';
import { useBackupActions } from './use-backup-actions';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useLocale();
  const backupStatus = useBackupStatus();
  const { state, pendingRestore, ...actions } = useBackupActions();
  const query = useDatabaseQuery(['deviceContents'], async (session) => ({
    counts: await countDeviceContents(session),
    snapshot: await currentSnapshot.read(session),
  }));
  const device = query.data;

  const backupCard = device && backupStatus !== null && (
    <OperationCard
      kind="backUp"
      title={backupStatus}
      description={t('backup.backUp.description')}
      state={state}
      onStart={() => actions.startBackup('shareSheet')}
      onSaveToFolder={() => actions.startBackup('directory')}
    >
      <ContentsSummary counts={device.counts} />
    </OperationCard>
  );

  return (
    <Screen title={t('backup.title')} aside={backupCard}>
      <QueryView query={query}>
        {({ counts, snapshot }) => (
          <>
            <OperationCard
              kind="restore"
              title={t('backup.restore.title')}
              description={t('backup.restore.description')}
              state={state}
              onStart={actions.previewPickedFile}
            />
            {snapshot && (
              <OperationCard
                kind="takeBack"
                title={t('backup.takeBack.source', { date: formatDateTime(snapshot.createdAt) })}
                description={t('backup.takeBack.description')}
                state={state}
                onStart={() => actions.previewSnapshot(snapshot)}
              />
            )}
            {pendingRestore && (
              <RestoreSheet
                restore={pendingRestore}
                deviceCounts={counts}
                snapshot={snapshot}
                onConfirm={actions.startRestore}
                onClosed={actions.closePreview}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
