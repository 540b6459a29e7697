import { type ReactNode, useRef } from 'react';

import { Notice } from '@/components/display/Notice';
import { Grid } from '@/components/layout/Grid';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import type { Snapshot } from '@/features/settings/restore-snapshot';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { type ContentCounts, countBackupContents } from './contents';
import { ContentsSummary } from './ContentsSummary';
import type { PendingRestore } from './use-backup-actions';

interface RestoreSheetProps {
  restore: PendingRestore;
  deviceCounts: ContentCounts;
  snapshot: Snapshot | null;
  onConfirm: (restore: PendingRestore) => unknown;
  onClosed: (isConfirmed: boolean) => void;
}

/** Shows what a backup holds and what it will replace, and asks for confirmation. */
export function RestoreSheet({
  restore,
  deviceCounts,
  snapshot,
  onConfirm,
  onClosed,
}: RestoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useLocale();
  const isConfirmedRef = useRef(false);
  const sheet = useSheet(() => onClosed(isConfirmedRef.current));
  const { kind, backup } = restore;

  async function confirmRestore(): Promise<void> {
    // A second restore would overwrite the snapshot that the first one made.
    if (isConfirmedRef.current) return;
    isConfirmedRef.current = true;
    await sheet.close();
    onConfirm(restore);
  }

  return (
    <Sheet controller={sheet} title={t(`backup.${kind}.question`)} onConfirm={confirmRestore}>
      <Grid minCellWidth={300}>
        <ContentsSummary
          title={t(`backup.${kind}.source`, { date: formatDateTime(backup.manifest.createdAt) })}
          counts={countBackupContents(backup.manifest)}
        />
        <ContentsSummary title={t('backup.preview.replaced')} counts={deviceCounts} />
      </Grid>
      <Notice message={t('backup.preview.explanation')} />
      {kind === 'restore' && snapshot && (
        <Notice
          message={t('backup.preview.snapshotLoss', { date: formatDateTime(snapshot.createdAt) })}
        />
      )}
    </Sheet>
  );
}
