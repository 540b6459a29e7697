import type { ReactNode } from 'react';

import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { lastBackupTime } from '@/features/settings/last-backup';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { countDeviceContents } from './contents';
import { ContentsSummary } from './ContentsSummary';
import { OperationCard } from './OperationCard';
import { RestoreSheet } from './RestoreSheet';
import { currentSnapshot, type Snapshot } from './snapshot';
import { useBackupActions } from './use-backup-actions';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useLocale();
  const { state, pendingRestore, ...actions } = useBackupActions();
  const query = useDatabaseQuery(['backupStatus'], async (session) => ({
    counts: await countDeviceContents(session),
    backupTime: await lastBackupTime.read(session),
    snapshot: await currentSnapshot.read(session),
  }));
  const device = query.data;

  function formatStatus(backupTime: number | null, snapshot: Snapshot | null): string {
    if (backupTime !== null) return t('backup.backUp.last', { date: formatDateTime(backupTime) });
    if (snapshot === null) return t('backup.backUp.never');
    return t('backup.backUp.lastRestore', { date: formatDateTime(snapshot.createdAt) });
  }

  const backupCard = device && (
    <OperationCard
      kind="backUp"
      title={formatStatus(device.backupTime, device.snapshot)}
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
